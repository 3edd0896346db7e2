import { act, fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createClaim, decideClaim } from '../../dev/backend/claims';
import {
  backend,
  createPhone,
  getRelativeDate,
  openTab,
  pressButton,
  renderApp,
  setOnline,
  typeText,
  waitUntilGone,
} from '../support';
import {
  chooseOption,
  countRequests,
  findClaimRow,
  launchOnClaims,
  listServerClaims,
  submitForm,
  waitUntilIdle,
} from '../support/claims';

/** Launches with one $82.40 claim, which staff have moved to `state` if given, and opens it. */
async function launchOnClaim(state, reason) {
  const driver = await backend.createDriver();
  const claim = await createClaim(driver);
  if (state) await decideClaim(driver, claim, state, reason);
  const { phone } = await launchOnClaims({ driver });
  await pressButton('$82.40');
  await screen.findByRole('button', { name: 'View receipt full screen' });
  return { driver, phone, claim };
}

async function launchWithApprovedAndSubmitted() {
  const driver = await backend.createDriver();
  await decideClaim(driver, await createClaim(driver, { amount: '120.00' }), 'approved');
  await createClaim(driver, { amount: '82.40' });
  return launchOnClaims({ driver });
}

describe('a provider without claims', () => {
  test('check 12: the claims tile leads to "Not offered by your provider."', async () => {
    await renderApp({ driver: await backend.createDriver({ features: ['km', 'statements'] }) });

    await pressButton('Claims. Not offered by your provider.');

    expect(
      await screen.findByRole('heading', { name: 'Not offered by your provider.' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New claim' })).toBeNull();
  });
});

describe('the list', () => {
  test('says how to start when it is empty', async () => {
    await launchOnClaims();

    expect(await screen.findByText('No claims yet')).toBeOnTheScreen();
  });

  test('filters by state', async () => {
    await launchWithApprovedAndSubmitted();

    await chooseOption('Approved');

    expect(await findClaimRow('$120.00', 'Approved')).toBeOnTheScreen();
    expect(screen.queryByText('$82.40')).toBeNull();
  });

  test('filters the cached claims when offline', async () => {
    const { phone } = await launchWithApprovedAndSubmitted();
    await setOnline(phone, false);

    await chooseOption('Approved');

    expect(await findClaimRow('$120.00', 'Approved')).toBeOnTheScreen();
    expect(screen.queryByText('$82.40')).toBeNull();
    expect(screen.getByText(/^You're offline\. Updated/)).toBeOnTheScreen();
  });

  test('loads the next page at its end', async () => {
    const driver = await backend.createDriver();
    for (const amount of ['1.00', '2.00', '3.00']) await createClaim(driver, { amount });
    const phone = createPhone();
    phone.network.intercept((config, send) => {
      if (config.url === '/claims') config.params = { ...config.params, limit: 2 };
      return send();
    });
    await renderApp({ driver, phone });
    await openTab('Claims');
    await screen.findByText('$2.00');
    expect(screen.queryByText('$1.00')).toBeNull();

    await waitUntilIdle();
    fireEvent(screen.UNSAFE_getByType(SectionList), 'endReached');

    expect(await screen.findByText('$1.00')).toBeOnTheScreen();
  });

  test('offers Retry after a failed load', async () => {
    const phone = createPhone();
    phone.network.failRequests(/^\/claims$/);
    await renderApp({ driver: await backend.createDriver(), phone });
    await openTab('Claims');
    await screen.findByText("We couldn't load this");

    phone.network.intercept(null);
    await pressButton('Retry');

    expect(await screen.findByText('No claims yet')).toBeOnTheScreen();
  });

  test('has no New claim on a closed lease', async () => {
    await launchOnClaims({ lease: { closed_on: getRelativeDate(-3) } });

    expect(await screen.findByText('No claims were made on this lease.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New claim' })).toBeNull();
  });
});

describe('the detail', () => {
  test('withdraws a submitted claim after asking', async () => {
    const { driver } = await launchOnClaim();

    await pressButton('Withdraw claim');
    await pressButton('Yes, withdraw');
    await waitUntilGone('Withdraw claim');

    expect(await listServerClaims(driver)).toMatchObject([{ state: 'withdrawn' }]);
  });

  test('has no Withdraw once the claim is approved', async () => {
    await launchOnClaim('approved');

    expect(screen.getByText('Waiting for Example Leasing')).toBeOnTheScreen();
    expect(screen.queryByText('Withdraw claim')).toBeNull();
  });

  test('explains a withdrawal that an approval got in ahead of', async () => {
    const { driver, phone, claim } = await launchOnClaim();
    phone.network.intercept(async (config, send) => {
      if (config.url.endsWith('/withdraw')) await decideClaim(driver, claim, 'approved');
      return send();
    });

    await pressButton('Withdraw claim');
    await pressButton('Yes, withdraw');

    expect(await screen.findByText(/already made a decision on this claim/)).toBeOnTheScreen();
  });

  test('shows why a claim was rejected', async () => {
    await launchOnClaim('rejected', 'The total includes snacks.');

    expect(screen.getByText('The total includes snacks.')).toBeOnTheScreen();
  });

  test('copies a rejected claim into a new one with the same photo', async () => {
    const { driver, claim } = await launchOnClaim('rejected', 'The total includes snacks.');

    await pressButton('Copy to a new claim');
    await screen.findByDisplayValue('82.40');
    await typeText('Amount', '76.90');
    await submitForm();

    await findClaimRow('$76.90', 'Submitted');
    expect(await listServerClaims(driver)).toMatchObject([
      { state: 'submitted', image_key: claim.image_key, receipt_date: claim.receipt_date },
      { state: 'rejected' },
    ]);
  });

  test('shows a claim from the cached list without a connection', async () => {
    const driver = await backend.createDriver();
    await decideClaim(driver, await createClaim(driver), 'rejected', 'The total includes snacks.');
    const { phone } = await launchOnClaims({ driver });
    await setOnline(phone, false);

    await pressButton('$82.40');

    expect(await screen.findByText('The total includes snacks.')).toBeOnTheScreen();
    expect(screen.getByText("We couldn't load this claim's history")).toBeOnTheScreen();
  });

  test('shows a photo that was opened before without a connection', async () => {
    const { phone, claim } = await launchOnClaim();
    await pressButton('Back');
    await setOnline(phone, false);

    await pressButton('$82.40');

    expect(
      await screen.findByRole('button', { name: 'View receipt full screen' }),
    ).toBeOnTheScreen();
    expect(countRequests(phone, `GET /claims/${claim.id}/image`)).toBe(1);
  });
});

describe('the photo viewer', () => {
  beforeEach(async () => {
    await launchOnClaim();
    await pressButton('View receipt full screen');
    await screen.findByText('100%');
  });

  test('zooms with a pinch', () => {
    act(() =>
      fireGestureHandler(getByGestureTestId('photo-pinch'), [
        { state: State.BEGAN, scale: 1 },
        { state: State.ACTIVE, scale: 1 },
        { state: State.ACTIVE, scale: 3 },
        { state: State.END, scale: 3 },
      ]),
    );

    expect(screen.getByText('300%')).toBeOnTheScreen();
  });

  test('zooms with a button', async () => {
    await pressButton('Zoom in');

    expect(screen.getByText('150%')).toBeOnTheScreen();
  });
});
