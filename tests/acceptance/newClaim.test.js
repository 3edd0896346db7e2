import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createClaim, renderReceipt } from '../../dev/backend/claims';
import {
  backend,
  getRelativeDate,
  leaveApp,
  openTab,
  pickDate,
  pressButton,
  relaunchApp,
  setOnline,
  typeText,
} from '../support';
import {
  chooseOption,
  createReceiptUri,
  enterClaim,
  fillClaim,
  findClaimRow,
  launchOnClaims,
  listServerClaims,
  readSavedQueue,
  startClaim,
  submitForm,
  takePhoto,
  waitUntilQueueIsEmpty,
} from '../support/claims';

describe('the form', () => {
  test('says what is missing beside each field, and saves nothing', async () => {
    const { driver, phone } = await launchOnClaims();

    await pressButton('New claim');
    await pressButton('Submit claim');

    expect(await screen.findByText('Add a photo of your receipt.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the total on your receipt, like 82.40.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the date on your receipt.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
    expect(await readSavedQueue(phone, driver)).toBeNull();
  });

  test('checks the limits offline', async () => {
    const { phone } = await launchOnClaims();
    await setOnline(phone, false);

    await startClaim();
    await fillClaim({ amount: '10000.01', date: getRelativeDate(1) });
    await pressButton('Submit claim');

    expect(await screen.findByText('Enter an amount from $0.01 to $10,000.')).toBeOnTheScreen();
    expect(screen.getByText("The receipt date can't be in the future.")).toBeOnTheScreen();
  });

  test.each([
    ['82,40', '82.40'],
    ['$1,234.50', '1234.50'],
  ])('sends the typed amount %j as %s', async (text, expectedAmount) => {
    const { driver, phone } = await launchOnClaims();

    await enterClaim({ amount: text });
    await waitUntilQueueIsEmpty(phone, driver);

    expect(await listServerClaims(driver)).toMatchObject([{ amount: expectedAmount }]);
  });

  test('shows what the claim leaves in the category and the balance', async () => {
    await launchOnClaims({ balance: { available: '1000.00' }, budgets: [{ spent_ytd: '520.00' }] });

    await pressButton('New claim');
    await fillClaim({ amount: '82.40' });

    expect(
      screen.getByText('Leaves $1,997.60 in Fuel this lease year. Your balance would be $917.60.'),
    ).toBeOnTheScreen();
  });

  test('leaves out a balance that the driver has hidden', async () => {
    await launchOnClaims({ balance: { available: '1000.00' }, budgets: [{ spent_ytd: '520.00' }] });
    await openTab('Home');
    await pressButton('Hide balance');

    await pressButton('Claim a receipt');
    await fillClaim({ amount: '82.40' });

    expect(screen.getByText('Leaves $1,997.60 in Fuel this lease year.')).toBeOnTheScreen();
  });

  test('accepts a claim above the balance, and says that payment may wait', async () => {
    await launchOnClaims({ balance: { available: '50.00' } });

    await startClaim();
    await fillClaim({ amount: '120' });
    expect(screen.getByText(/payment may wait for funds/)).toBeOnTheScreen();
    await submitForm();

    expect(await findClaimRow('$120.00', 'Submitted')).toBeOnTheScreen();
  });

  test('asks before discarding what was entered', async () => {
    await launchOnClaims();
    await pressButton('New claim');
    await typeText('Amount', '12.50');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12.50');
  });

  test('explains itself when the provider has set up no budgets', async () => {
    await launchOnClaims({ budgets: [] });

    await pressButton('New claim');

    expect(await screen.findByText('No budgets yet')).toBeOnTheScreen();
  });
});

describe('at 7:40 am in Sydney, while it is still yesterday in UTC', () => {
  afterEach(() => backend.http.put('/dev/clock', { now: null }));

  test("a receipt with today's date is accepted", async () => {
    const [utcDate, sydneyDate] = [getRelativeDate(1), getRelativeDate(2)];
    const { phone } = await launchOnClaims();
    await backend.http.put('/dev/clock', { now: `${utcDate}T20:40:00Z` });
    phone.clock.setTimeZone('Australia/Sydney');
    phone.clock.shiftWallClock(new Date(`${sydneyDate}T07:40`) - Date.now());

    await enterClaim({ amount: '18', date: sydneyDate });

    expect(await findClaimRow('$18.00', 'Submitted')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('when denied, leaves the library and a link to Settings', async () => {
    const { phone } = await launchOnClaims();
    phone.camera.status = 'denied';

    await pressButton('New claim');
    await pressButton('Take photo');
    await pressButton('Open Settings');
    await pressButton('Choose from library');

    expect(await screen.findByRole('button', { name: 'Retake' })).toBeOnTheScreen();
    expect(phone.system.settingsOpenCount).toBe(1);
  });

  test('reports a photo that cannot be converted', async () => {
    const { phone } = await launchOnClaims();
    phone.camera.pickPhoto = () => Promise.reject(new Error('cannot decode'));

    await pressButton('New claim');
    await pressButton('Choose from library');

    expect(await screen.findByText(/^We couldn't use that photo/)).toBeOnTheScreen();
  });

  test('keeps the typed values while it holds the app in the background', async () => {
    const { phone } = await launchOnClaims();
    await pressButton('New claim');
    await typeText('Amount', '12.50');

    await leaveApp(phone, 30_000);
    await takePhoto();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12.50');
  });

  test('restores the form and the photo when Android kills the app behind it', async () => {
    const { phone } = await launchOnClaims();
    phone.camera.takePhoto = jest.fn(() => new Promise(() => {}));
    await pressButton('New claim');
    await typeText('Amount', '12.50');
    await pressButton('Take photo');
    await waitFor(() => expect(phone.camera.takePhoto).toHaveBeenCalled());

    phone.camera.pendingPhotoUri = createReceiptUri();
    await relaunchApp(phone);
    await screen.findByText(/^Filled in from your receipt/);
    await submitForm();

    expect(await findClaimRow('$12.50', 'Submitted')).toBeOnTheScreen();
  });
});

describe('the duplicate warning', () => {
  test('appears for a photo that another claim uses, and does not block', async () => {
    const driver = await backend.createDriver();
    await createClaim(driver, { amount: '10.00' });
    await launchOnClaims({ driver });

    await startClaim();
    await screen.findByText(/^You used this photo in a claim for \$10\.00/);
    await pressButton('Submit anyway');

    expect(await findClaimRow('$82.40', 'Submitted')).toBeOnTheScreen();
  });

  test("appears for another claim's amount and date", async () => {
    const driver = await backend.createDriver();
    await createClaim(driver, { jpeg: renderReceipt({ amount: '57.15' }) });
    await launchOnClaims({ driver });

    await startClaim();

    expect(await screen.findByText(/^You already have a claim for \$82\.40/)).toBeOnTheScreen();
  });

  test("appears for a card transaction's amount and date, and goes when either changes", async () => {
    await launchOnClaims({ transactions: [{ amount: '88.10', date: getRelativeDate(-6) }] });
    await pressButton('New claim');

    await fillClaim({ amount: '88.10', date: getRelativeDate(-6) });
    await screen.findByText(/^Your lease card already paid \$88\.10/);
    await pickDate('Receipt date', getRelativeDate(-5));

    expect(screen.queryByText('Possible duplicate')).toBeNull();
  });

  test('appears offline for a claim that is still queued', async () => {
    const { phone } = await launchOnClaims();
    await setOnline(phone, false);
    await enterClaim({ amount: '60' });

    await pressButton('New claim');
    await fillClaim({ amount: '60' });

    expect(screen.getByText(/^You already have a claim for \$60\.00/)).toBeOnTheScreen();
  });
});

test('two taps on Submit make one claim with one event', async () => {
  const { driver, phone } = await launchOnClaims();
  await startClaim();
  await screen.findByText(/^Filled in from your receipt/);
  await chooseOption('Fuel');

  const submitButton = screen.getByRole('button', { name: 'Submit claim' });
  fireEvent.press(submitButton);
  fireEvent.press(submitButton);
  await findClaimRow('$82.40', 'Submitted');
  await waitUntilQueueIsEmpty(phone, driver);

  const claims = await listServerClaims(driver);
  expect(claims).toHaveLength(1);
  expect((await driver.api.get(`/claims/${claims[0].id}`)).events).toHaveLength(1);
});
