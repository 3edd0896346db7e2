import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createClaim, decideClaim } from '../../dev/backend/claims';
import {
  backend,
  createPhone,
  getRelativeDate,
  leaveApp,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  setOnline,
  waitUntilLive,
} from '../support';
import {
  countRequests,
  fillClaim,
  findClaimRow,
  listServerClaims,
  startClaim,
  submitForm,
} from '../support/claims';

const BANNER_TITLE = 'Notifications are off on this phone';
const PROMPT_TITLE = 'Stay ahead of your lease';
const FUEL_AT_RISK = { category: 'Fuel', annual_budget: '3000.00', spent_ytd: '2700.00' };

/** Launches the app, and waits until the server has answered the registration of its push token. */
async function renderRegisteredApp(driver, options) {
  const phone = createPhone();
  const registration = new Promise((resolve) => {
    phone.network.intercept(async (config, send) => {
      const response = await send();
      if (config.url === '/devices') resolve();
      return response;
    });
  });
  await renderApp({ driver, phone, ...options });
  await registration;
  await waitUntilLive(phone);
  return phone;
}

async function renderWithPermission(pushPermission) {
  return renderApp({
    driver: await backend.createDriver(),
    phone: createPhone({ pushPermission }),
  });
}

/** Runs the scheduled jobs and returns what reached `phone`. The list waits for the outbox to drain. */
async function listDeliveredPushes(phone) {
  await backend.runJobs();
  return backend.listPushes(phone.pushGateway.token);
}

function raiseBudgetAlert(driver) {
  const dates = { year_start: getRelativeDate(-61), as_of: new Date().toISOString() };
  const row = { lease_ref: driver.leaseRow.lease_ref, ...FUEL_AT_RISK, ...dates };
  return driver.feed.post('/feed/budgets', [row]);
}

function rejectClaim(driver, claim) {
  return decideClaim(driver, claim, 'rejected', 'The receipt is cut off.');
}

async function openNotificationSettings() {
  await openTab('Settings');
  await pressButton(/^Notifications/);
}

describe('delivery', () => {
  test('check 3: a budget at 90% shows the risk chip and sends one alert', async () => {
    const driver = await backend.createDriver();
    const phone = await renderRegisteredApp(driver);

    await raiseBudgetAlert(driver);
    await openTab('Budgets');

    expect(await screen.findByText('Over-budget risk')).toBeOnTheScreen();
    expect(await listDeliveredPushes(phone)).toMatchObject([{ data: { kind: 'budget' } }]);
  });

  test('check 9: with claims off, a rejection sends no push but updates the app', async () => {
    const driver = await backend.createDriver();
    const claim = await createClaim(driver);
    const phone = await renderRegisteredApp(driver);
    await openNotificationSettings();
    fireEvent.press(await screen.findByRole('switch', { name: 'Claims', checked: true }));
    await waitFor(async () => expect((await driver.api.get('/prefs')).claims).toBe(false));
    await pressButton('Back');
    await openTab('Claims');
    await screen.findByRole('button', { name: /Submitted/ });

    await rejectClaim(driver, claim);

    expect(await screen.findByRole('button', { name: /Rejected/ })).toBeOnTheScreen();
    expect(await listDeliveredPushes(phone)).toEqual([]);
  });

  test('a phone that signed out offline gets no push once it has reconnected', async () => {
    const driver = await backend.createDriver();
    const phone = await renderRegisteredApp(driver);
    await setOnline(phone, false);
    await openTab('Settings');
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await screen.findByText('Email me a code');
    await setOnline(phone, true);
    await waitFor(() => expect(driver.api.get('/lease')).rejects.toMatchObject({ status: 401 }));

    await raiseBudgetAlert(driver);

    expect(await listDeliveredPushes(phone)).toEqual([]);
  });
});

describe('tapping a notification', () => {
  async function receiveRejection(options) {
    const driver = await backend.createDriver();
    const phone = await renderRegisteredApp(driver, options);
    await rejectClaim(driver, await createClaim(driver));
    const [push] = await listDeliveredPushes(phone);
    return { driver, phone, push };
  }

  test('opens its claim and marks it read', async () => {
    const { driver, phone, push } = await receiveRejection();

    await act(async () => phone.pushGateway.emitTap(push.data));

    expect(await screen.findByText(/The receipt is cut off/)).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await driver.api.get('/notifications')).toMatchObject({ unread_count: 0 }),
    );
  });

  test('opens its claim from a cold start', async () => {
    const { phone, push } = await receiveRejection();
    screen.unmount();

    phone.pushGateway.emitTap(push.data);
    await renderApp({ phone });

    expect(await screen.findByText(/The receipt is cut off/)).toBeOnTheScreen();
  });

  test('while locked asks to unlock first, then opens its claim', async () => {
    const { phone, push } = await receiveRejection({ lockSetting: 'on' });
    phone.localAuth.outcome = 'refused';
    await leaveApp(phone, 6 * 60_000);

    await act(async () => phone.pushGateway.emitTap(push.data));
    expect(phone.network.requests).not.toContain(`GET /claims/${push.data.target_id}`);
    phone.localAuth.outcome = 'success';
    await pressButton('Unlock');

    expect(await screen.findByText(/The receipt is cut off/)).toBeOnTheScreen();
  });

  async function receiveAlertForSecondLease() {
    const driver = await backend.createDriver();
    const { driver_ref, email } = driver.leaseRow;
    const phone = await renderRegisteredApp(driver);
    await backend.loadLease(driver.provider, {
      lease: {
        driver_ref,
        email,
        vehicle: '2024 Kia EV6',
        start_date: getRelativeDate(-2, 'year'),
      },
      budgets: [FUEL_AT_RISK],
    });
    const [push] = await listDeliveredPushes(phone);
    return { driver, phone, push };
  }

  async function openAlertAndGoBack(phone, push) {
    await act(async () => phone.pushGateway.emitTap(push.data));
    await screen.findByRole('heading', { name: 'Fuel' });
    await pressButton('Back');
  }

  test('about another lease switches to that lease', async () => {
    const { phone, push } = await receiveAlertForSecondLease();

    await openAlertAndGoBack(phone, push);

    expect(await screen.findByText('2024 Kia EV6')).toBeOnTheScreen();
  });

  test('about another lease leaves an open claim form with its values and its lease', async () => {
    const { driver, phone, push } = await receiveAlertForSecondLease();
    await openTab('Claims');
    await startClaim();
    await fillClaim({ amount: '18.00' });

    await openAlertAndGoBack(phone, push);
    await submitForm();

    await findClaimRow('$18.00', 'Submitted');
    expect(await listServerClaims(driver)).toMatchObject([{ amount: '18.00' }]);
  });
});

describe('the inbox', () => {
  async function openInboxWithAlert() {
    const driver = await backend.createDriver();
    const phone = await renderRegisteredApp(driver);
    await raiseBudgetAlert(driver);
    await pressButton('Inbox, 1 unread');
    return phone;
  }

  test('says what will appear when it is empty', async () => {
    await renderApp({ driver: await backend.createDriver() });

    await pressButton('Inbox');

    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });

  test('opens the category of a budget alert', async () => {
    await openInboxWithAlert();

    await pressButton(/^Unread\./);

    expect(await screen.findByRole('heading', { name: 'Fuel' })).toBeOnTheScreen();
  });

  test('does not mark a read notification again', async () => {
    const phone = await openInboxWithAlert();
    await pressButton('Mark all as read');
    await screen.findByRole('heading', { name: 'Earlier' });

    await pressButton(/^Fuel /);
    await screen.findByRole('heading', { name: 'Transactions' });

    expect(countRequests(phone, 'POST /notifications/read')).toBe(1);
  });

  test('clears the bell when all are marked as read', async () => {
    await openInboxWithAlert();

    await pressButton('Mark all as read');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Inbox' })).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  test.each([
    ['Budget alerts', 'budget'],
    ['Service reminders', 'service'],
    ['Registration reminders', 'registration'],
    ['Lease reminders', 'lease'],
  ])('"%s" starts on and saves as %s', async (title, prefName) => {
    const driver = await backend.createDriver();
    await renderApp({ driver });
    await openNotificationSettings();

    fireEvent.press(await screen.findByRole('switch', { name: title, checked: true }));

    await waitFor(async () => expect((await driver.api.get('/prefs'))[prefName]).toBe(false));
  });

  test('a failed save is shown and the toggle goes back', async () => {
    const phone = await renderApp({ driver: await backend.createDriver() });
    await openNotificationSettings();
    const toggle = await screen.findByRole('switch', { name: 'Claims' });
    await setOnline(phone, false);

    fireEvent.press(toggle);

    expect(await screen.findByText(/^We couldn't reach Novalane\./)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Claims' })).toBeChecked();
  });
});

describe('permission', () => {
  test('is explained before the system asks, and accepting registers the phone', async () => {
    const phone = await renderWithPermission('undetermined');
    await screen.findByText(PROMPT_TITLE);
    expect(phone.pushGateway.permission).toBe('undetermined');

    await pressButton('Turn on notifications');

    await waitFor(() => expect(phone.network.requests).toContain('POST /devices'));
  });

  test('is not asked for again after "Not now", but stays one tap away', async () => {
    const phone = await renderWithPermission('undetermined');
    await pressButton('Not now');

    await relaunchApp(phone);
    await openNotificationSettings();

    expect(await screen.findByRole('button', { name: 'Turn on' })).toBeOnTheScreen();
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  test("when denied shows a banner that opens the phone's settings", async () => {
    const phone = await renderWithPermission('denied');
    await openNotificationSettings();
    await screen.findByText(BANNER_TITLE);

    await pressButton('Open Settings');

    expect(phone.system.settingsOpenCount).toBe(1);
  });

  test("granted in the phone's settings registers the phone on return", async () => {
    const phone = await renderWithPermission('denied');
    await openNotificationSettings();
    await screen.findByText(BANNER_TITLE);

    phone.pushGateway.permission = 'granted';
    await leaveApp(phone, 10_000);

    await waitFor(() => expect(phone.network.requests).toContain('POST /devices'));
    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });
});
