import { screen, waitFor } from '@testing-library/react-native';

import { createClaim, createReadings, decideClaim } from '../../dev/backend/claims';
import { createBalanceRow } from '../../dev/backend/rows';
import { uploadStatement } from '../../dev/backend/statements';
import {
  backend,
  createPhone,
  getRelativeDate,
  pressButton,
  relaunchApp,
  renderApp,
  waitUntilCached,
  waitUntilLive,
} from '../support';
import { launchAsNewDriver } from '../support/figures';

function findTile(name) {
  return screen.findByRole('button', { name });
}

describe('the lease card', () => {
  test('check 2: 14 months into 36 shows 22 months to go and 39%', async () => {
    await launchAsNewDriver({
      lease: { start_date: getRelativeDate(-14, 'month'), term_months: 36 },
    });

    expect(await screen.findByText('22 months to go')).toBeOnTheScreen();
    expect(screen.getByText('39% of 36 months')).toBeOnTheScreen();
    expect(
      screen.getByRole('progressbar', { name: 'Lease term', value: { now: 39 } }),
    ).toBeOnTheScreen();
  });

  test("shows the provider's vehicle, deduction and residual", async () => {
    await launchAsNewDriver();

    expect(await screen.findByText('2025 Mazda CX-5 Touring')).toBeOnTheScreen();
    expect(screen.getByText('EXA482')).toBeOnTheScreen();
    expect(screen.getByText('$612.40')).toBeOnTheScreen();
    expect(screen.getByText('$21,096.00')).toBeOnTheScreen();
  });

  test('a closed lease says so and offers no claim', async () => {
    await launchAsNewDriver({ lease: { closed_on: getRelativeDate(-10) } });

    expect(await screen.findByText(/^This lease closed on/)).toBeOnTheScreen();
    await screen.findByText('$1,842.15');
    expect(screen.queryByRole('button', { name: 'Claim a receipt' })).toBeNull();
  });
});

describe('the balance', () => {
  const BALANCE = { available: '1000.00' };

  test('a submitted claim is pending and leaves the balance as it is', async () => {
    const driver = await backend.createDriver({ balance: BALANCE });
    await createClaim(driver, { amount: '82.40' });

    await renderApp({ driver });

    expect(await screen.findByText('$1,000.00')).toBeOnTheScreen();
    expect(screen.getByText('$917.60 after 1 pending claim')).toBeOnTheScreen();
  });

  test('a reimbursement lowers the balance while Home is open', async () => {
    const { driver, phone } = await launchAsNewDriver({ balance: BALANCE });
    await screen.findByText('$1,000.00');
    await waitUntilLive(phone);

    const claim = await createClaim(driver, { amount: '82.40' });
    await decideClaim(driver, claim, 'approved');
    await decideClaim(driver, claim, 'reimbursed');

    expect(await screen.findByText('$917.60')).toBeOnTheScreen();
  });

  test('a new snapshot from the provider appears while Home is open', async () => {
    const { driver, phone } = await launchAsNewDriver({ balance: BALANCE });
    await screen.findByText('$1,000.00');
    await waitUntilLive(phone);

    const row = createBalanceRow({ lease_ref: driver.leaseRow.lease_ref, available: '1250.00' });
    await driver.feed.post('/feed/balances', [row]);

    expect(await screen.findByText('$1,250.00')).toBeOnTheScreen();
  });

  test('a negative balance has a minus sign', async () => {
    await launchAsNewDriver({ balance: { available: '-120.50' } });

    expect(await screen.findByText('−$120.50')).toBeOnTheScreen();
  });

  test('a missing balance is not shown as zero', async () => {
    await launchAsNewDriver({ balance: null });

    expect(await screen.findByText("Your provider hasn't sent a balance yet.")).toBeOnTheScreen();
    expect(screen.queryByText('$0.00')).toBeNull();
  });

  test('hiding it also hides the amount after pending claims', async () => {
    const driver = await backend.createDriver({ balance: BALANCE });
    await createClaim(driver, { amount: '82.40' });
    await renderApp({ driver });

    await pressButton('Hide balance');

    expect(screen.queryByText(/1,000\.00|917\.60/)).toBeNull();
    expect(screen.queryByLabelText(/1,000\.00|917\.60/)).toBeNull();
  });

  test('it is still hidden after a relaunch, until it is shown', async () => {
    const { driver, phone } = await launchAsNewDriver({ balance: BALANCE });
    await pressButton('Hide balance');
    await waitUntilCached(phone, driver, '1000.00');

    await relaunchApp(phone);

    expect(screen.queryByText('$1,000.00')).toBeNull();
    await pressButton('Show balance');
    expect(screen.getByText('$1,000.00')).toBeOnTheScreen();
  });

  test('a failure to load it leaves the lease up, and Retry recovers', async () => {
    const phone = createPhone();
    phone.network.failRequests(/^\/balance$/);
    await renderApp({ phone, driver: await backend.createDriver() });
    await screen.findByText("We couldn't load your balance");
    expect(screen.getByText('22 months to go')).toBeOnTheScreen();

    phone.network.intercept(null);
    await pressButton('Retry');

    expect(await screen.findByText('$1,842.15')).toBeOnTheScreen();
  });
});

describe('alerts', () => {
  test('a budget at risk opens its category', async () => {
    await launchAsNewDriver({ budgets: [{ annual_budget: '2600.00', spent_ytd: '520.00' }] });
    await screen.findByText('On track for $3,111 of $2,600');

    await pressButton(/Fuel is heading over budget/);

    expect(await screen.findByText('$2,080.00')).toBeOnTheScreen();
  });

  test('registration and service dates show when near or overdue', async () => {
    await launchAsNewDriver({
      lease: { registration_due: getRelativeDate(12), next_service_due: getRelativeDate(-5) },
    });

    expect(await screen.findByText('Rego due in 12 days')).toBeOnTheScreen();
    expect(screen.getByText('Service 5 days overdue')).toBeOnTheScreen();
  });
});

describe('tiles', () => {
  test('each shows its own figure', async () => {
    const driver = await backend.createDriver({
      lease: {
        start_date: getRelativeDate(-365),
        start_odometer_km: 0,
        annual_km_allowance: 15000,
      },
      budgets: [{ spent_ytd: '520.00' }, { category: 'Tyres', spent_ytd: '0.00' }],
    });
    await createClaim(driver);
    await createReadings(driver, [[getRelativeDate(0), 17481]]);
    await uploadStatement(driver, { start: '2026-12-01', end: '2026-12-31' });

    await renderApp({ driver });

    expect(await findTile('Budgets. 1 of 2 at risk')).toBeOnTheScreen();
    expect(await findTile('Claims. 1 in progress')).toBeOnTheScreen();
    expect(await findTile('Kilometres. 2,481 km over pace')).toBeOnTheScreen();
    expect(await findTile('Statements. December is ready')).toBeOnTheScreen();
  });

  test.each([
    ['Claims', ['km', 'statements']],
    ['Kilometres', ['claims', 'statements']],
    ['Statements', ['claims', 'km']],
  ])('%s says when the provider does not offer it', async (name, features) => {
    await launchAsNewDriver({ features });

    expect(await findTile(`${name}. Not offered by your provider.`)).toBeOnTheScreen();
    expect(screen.getAllByText('Not offered by your provider.')).toHaveLength(1);
  });
});

test('the other requests do not wait for the lease', async () => {
  const phone = createPhone();
  phone.network.stallRequests(/^\/lease$/);

  await renderApp({ phone, driver: await backend.createDriver() });

  const expectedRequests = ['GET /balance', 'GET /budgets', 'GET /readings', 'GET /statements'];
  await waitFor(() =>
    expect(phone.network.requests).toEqual(expect.arrayContaining(expectedRequests)),
  );
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});
