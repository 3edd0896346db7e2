import { screen } from '@testing-library/react-native';

import { createNetworkError } from '../../dev/fakes/network';
import { getRelativeDate, pressButton, setOnline, typeText, waitUntilLive } from '../support';
import { launchAsNewDriver, openCategory } from '../support/figures';

const AMOUNT_LABEL = 'New yearly budget';

async function openRequestForm(driverOptions) {
  const session = await launchAsNewDriver(driverOptions);
  await openCategory('Fuel');
  await pressButton('Request change');
  await screen.findByLabelText(AMOUNT_LABEL);
  return session;
}

async function sendRequest(amountText) {
  await typeText(AMOUNT_LABEL, amountText);
  await pressButton('Send request');
}

async function listRequests(driver) {
  return (await driver.api.get('/budget-requests')).items;
}

async function decideRequest(driver, decision) {
  const [request] = await listRequests(driver);
  await driver.feed.post(`/feed/budget-requests/${request.id}/decision`, decision);
}

describe('the estimate', () => {
  test('check 4: 2,600 to 3,900 on fortnightly pay shows +$50.00 per pay', async () => {
    await openRequestForm({
      lease: { pay_frequency: 'fortnightly', next_deduction_amount: '612.40' },
      budgets: [{ annual_budget: '2600.00' }],
    });

    await typeText(AMOUNT_LABEL, '3900');

    expect(await screen.findByText('+$50.00')).toBeOnTheScreen();
    expect(screen.getByText('per pay')).toBeOnTheScreen();
    expect(screen.getByText('estimate, before tax effects')).toBeOnTheScreen();
    expect(screen.getByText('$612.40')).toBeOnTheScreen();
    expect(screen.getByText('$662.40')).toBeOnTheScreen();
  });

  test('a lower budget shows a minus sign', async () => {
    await openRequestForm();

    await typeText(AMOUNT_LABEL, '0');

    expect(await screen.findByText('−$100.00')).toBeOnTheScreen();
  });

  test('it goes when the amount is cleared', async () => {
    await openRequestForm();
    await typeText(AMOUNT_LABEL, '3900');
    await screen.findByText('+$50.00');

    await typeText(AMOUNT_LABEL, '');

    expect(screen.queryByText('+$50.00')).toBeNull();
  });
});

describe('Match my spending', () => {
  test('fills in the projection rounded up to $10', async () => {
    await openRequestForm({ budgets: [{ spent_ytd: '520.00' }] });

    await pressButton('Match my spending: $3,120');

    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('3,120');
    expect(await screen.findByText('+$20.00')).toBeOnTheScreen();
  });

  test('is absent in the first 30 days of the lease year', async () => {
    await openRequestForm({ budgets: [{ year_start: getRelativeDate(-29) }] });

    expect(screen.queryByText(/Match my spending/)).toBeNull();
  });
});

describe('sending', () => {
  test('creates a pending request with its note', async () => {
    const { driver } = await openRequestForm();
    await typeText('Note for your provider (optional)', 'Longer commute');

    await sendRequest('$3,900');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(await listRequests(driver)).toMatchObject([
      { new_annual: '3900.00', note: 'Longer commute', state: 'pending' },
    ]);
  });

  test('a decimal comma is cents', async () => {
    const { driver } = await openRequestForm();

    await sendRequest('82,40');

    await screen.findByText('Pending');
    expect(await listRequests(driver)).toMatchObject([{ new_annual: '82.40' }]);
  });

  test.each([
    ['', 'Enter an amount from $0 to $100,000.'],
    ['100000.01', 'Enter an amount from $0 to $100,000.'],
    ['2600', "Enter an amount that's different from your current budget."],
  ])('"%s" is refused beside the field', async (amountText, expectedMessage) => {
    const { phone } = await openRequestForm();

    await sendRequest(amountText);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(phone.network.requests).not.toContain('POST /budget-requests');
  });

  test('a pending request replaces the form', async () => {
    await openRequestForm();

    await sendRequest('3900');

    expect(await screen.findByText('Your request is with Example Leasing')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send request' })).toBeNull();
  });

  test('the category then offers the pending request instead of a new one', async () => {
    await openRequestForm();
    await sendRequest('3900');
    await screen.findByText('Pending');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'View pending request' })).toBeOnTheScreen();
  });

  test('a lost reply still shows the one pending request', async () => {
    const { driver, phone } = await openRequestForm();
    phone.network.intercept(async (config, send) => {
      const response = await send();
      if (config.method === 'post') throw createNetworkError(config);
      return response;
    });

    await sendRequest('3900');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(await listRequests(driver)).toHaveLength(1);
  });

  test('offline, it needs a connection and keeps what was typed', async () => {
    const { phone } = await openRequestForm();
    await typeText(AMOUNT_LABEL, '3900');

    await setOnline(phone, false);

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('3900');
  });

  test('an unreachable server keeps what was typed', async () => {
    const { phone } = await openRequestForm();
    phone.network.failRequests();

    await sendRequest('3900');

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('3900');
  });

  test('leaving with typed text asks first', async () => {
    await openRequestForm();
    await typeText(AMOUNT_LABEL, '3900');

    await pressButton('Back');

    expect(await screen.findByText('Discard this request?')).toBeOnTheScreen();
  });
});

describe('a decision', () => {
  async function sendAndDecide(decision) {
    const { driver, phone } = await openRequestForm();
    await sendRequest('3900');
    await screen.findByText('Pending');
    await waitUntilLive(phone);
    await decideRequest(driver, decision);
  }

  test('to decline shows its reason', async () => {
    await sendAndDecide({ state: 'declined', reason: 'Please call us first.' });

    expect(await screen.findByText('Declined')).toBeOnTheScreen();
    expect(screen.getByText('Example Leasing: Please call us first.')).toBeOnTheScreen();
  });

  test('to approve changes the budget', async () => {
    await sendAndDecide({ state: 'approved' });

    expect(await screen.findByText('Approved')).toBeOnTheScreen();
    expect(await screen.findByText('Now $3,900')).toBeOnTheScreen();
  });
});

test('a provider without budget changes does not offer the button', async () => {
  await launchAsNewDriver({ features: ['claims'] });

  await openCategory('Fuel');

  expect(screen.getByRole('button', { name: 'Request change' })).toBeDisabled();
  expect(screen.getByText('Not offered by your provider.')).toBeOnTheScreen();
});
