import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { decideClaim } from '../../dev/backend/claims';
import { formatDate } from '../../utils/dates';
import {
  advanceClock,
  backend,
  getRelativeDate,
  pressButton,
  typeText,
  waitUntilLive,
} from '../support';
import {
  chooseOption,
  countRequests,
  createReceiptUri,
  fillClaim,
  findClaimRow,
  launchOnClaims,
  listServerClaims,
  startClaim,
  submitForm,
} from '../support/claims';

const READING_MESSAGE = /^Reading your receipt/;
const FILLED_MESSAGE = 'Filled in from your receipt. Check before you submit.';
const UNREAD_MESSAGE = "We couldn't read your receipt. Enter the amount and date.";
const FUEL_AND_TYRES = [{ category: 'Fuel' }, { category: 'Tyres' }];

const setReaderStalled = (isStalled) =>
  backend.http.put('/dev/receipt-reader', { is_stalled: isStalled });

/** Holds back the reply to the upload that reads the receipt. Returns the function that lets it go. */
function delayReceiptReply(phone) {
  let releaseReply;
  const release = new Promise((resolve) => (releaseReply = resolve));
  let pendingReply;
  phone.network.intercept((config, send) => {
    if (!config.params?.ocr) return send();
    pendingReply = send();
    return pendingReply.finally(() => release);
  });
  return {
    waitForServer: async () => {
      await waitFor(() => expect(pendingReply).toBeDefined());
      await pendingReply;
    },
    deliver: () => act(async () => releaseReply()),
  };
}

function expectEmptyFields() {
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  expect(screen.getByText('Choose a date')).toBeOnTheScreen();
}

afterEach(() => setReaderStalled(false));

test('check 5: a photographed receipt is read, submitted, approved and reimbursed', async () => {
  const { driver, phone } = await launchOnClaims();
  await waitUntilLive(phone);

  await startClaim();
  await screen.findByText(FILLED_MESSAGE);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('82.40');
  expect(screen.getByText(formatDate(getRelativeDate(-1)), { exact: false })).toBeOnTheScreen();

  await submitForm();
  fireEvent.press(await findClaimRow('$82.40', 'Submitted'));
  const [claim] = await listServerClaims(driver);
  await decideClaim(driver, claim, 'approved');
  await decideClaim(driver, claim, 'reimbursed');

  await waitFor(() => {
    const steps = within(screen.getByTestId('claim-timeline')).getAllByText(/^\w+ed$/);
    expect(steps.map((step) => step.props.children)).toEqual([
      'Submitted',
      'Approved',
      'Reimbursed',
    ]);
  });
  await waitFor(async () =>
    expect(await backend.listPushes(phone.pushGateway.token)).toHaveLength(2),
  );
  expect(countRequests(phone, 'POST /media')).toBe(1);
});

test("check 6: at the server's deadline the fields stay empty, and typed values submit", async () => {
  const { driver, phone } = await launchOnClaims();
  await setReaderStalled(true);
  // The app's own deadline is taken out of play, so that only the server's can end the wait.
  jest.spyOn(phone.clock, 'startTimer').mockReturnValue(() => {});

  await startClaim();
  await screen.findByText(UNREAD_MESSAGE);
  expectEmptyFields();
  await fillClaim({ amount: '45.10' });
  await submitForm();

  await findClaimRow('$45.10', 'Submitted');
  expect(await listServerClaims(driver)).toMatchObject([{ amount: '45.10', ocr_amount: null }]);
  expect(countRequests(phone, 'POST /media')).toBe(1);
});

test('check 6: the app gives up at 10 s, and Submit uploads again without reading', async () => {
  const { phone } = await launchOnClaims();
  const uploads = [];
  phone.network.intercept((config, send) => {
    if (config.url === '/media') uploads.push(config);
    return config.params?.ocr ? new Promise(() => {}) : send();
  });
  const startTimer = jest.spyOn(phone.clock, 'startTimer');

  await startClaim();
  await screen.findByText(READING_MESSAGE);
  await advanceClock(phone, 10_000);
  expect(screen.getByText(UNREAD_MESSAGE)).toBeOnTheScreen();
  expectEmptyFields();
  await fillClaim({ amount: '45.10' });
  await submitForm();

  await findClaimRow('$45.10', 'Submitted');
  expect(startTimer).toHaveBeenCalledWith(expect.any(Function), 10_000);
  expect(uploads.map(({ params }) => params.ocr)).toEqual([true, false]);
  expect(uploads[0].signal.aborted).toBe(true);
});

test('what the driver enters while the receipt is read wins, and the rest is filled', async () => {
  const { driver, phone } = await launchOnClaims({ budgets: FUEL_AND_TYRES });
  const reply = delayReceiptReply(phone);

  await startClaim();
  await typeText('Amount', '60');
  await chooseOption('Tyres');
  await reply.deliver();
  await screen.findByText(FILLED_MESSAGE);
  await submitForm();

  await findClaimRow('$60.00', 'Submitted');
  expect(await listServerClaims(driver)).toMatchObject([
    { category_name: 'Tyres', ocr_amount: '82.40', receipt_date: getRelativeDate(-1) },
  ]);
});

test('a reply after the deadline fills nothing', async () => {
  const { phone } = await launchOnClaims();
  const reply = delayReceiptReply(phone);

  await startClaim();
  await reply.waitForServer();
  await advanceClock(phone, 10_000);
  await reply.deliver();

  expect(screen.getByText(UNREAD_MESSAGE)).toBeOnTheScreen();
  expectEmptyFields();
});

test('a retake replaces what the first photo filled in', async () => {
  const { phone } = await launchOnClaims();
  await startClaim();
  await screen.findByDisplayValue('82.40');

  phone.camera.photoUri = createReceiptUri({ amount: '57.15' });
  await pressButton('Retake');

  expect(await screen.findByDisplayValue('57.15')).toBeOnTheScreen();
});

test("the receipt's words preselect the matching category", async () => {
  await launchOnClaims({ budgets: FUEL_AND_TYRES });

  await startClaim();
  await screen.findByText(FILLED_MESSAGE);

  expect(screen.getByRole('radio', { name: 'Fuel' })).toBeChecked();
});

test('no category is preselected when the lease has no match', async () => {
  await launchOnClaims({ budgets: [{ category: 'Insurance' }, { category: 'Tyres' }] });

  await startClaim();
  await screen.findByText(FILLED_MESSAGE);

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});
