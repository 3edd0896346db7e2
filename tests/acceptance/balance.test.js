import { screen, waitFor } from '@testing-library/react-native';

import { createClaim } from '../../dev/backend/claims';
import { backend, getRelativeDate, openTab, pressButton, renderApp, setOnline } from '../support';
import { launchAsNewDriver, launchAt, resetServerClock } from '../support/figures';

const NOW = '2027-01-10T12:00:00Z';

afterEach(resetServerClock);

function openBalance() {
  return pressButton(/^Available balance .+\./);
}

/** A balance of 1,000.00, 365 days left, and a budget of 2,600 that is 73 days (a fifth) old. */
async function openForecast({ spent, features }) {
  await launchAt(NOW, {
    features,
    lease: { start_date: '2025-01-10', term_months: 36 },
    balance: { available: '1000.00', as_of: NOW },
    budgets: [{ annual_budget: '2600.00', spent_ytd: spent, year_start: '2026-10-29', as_of: NOW }],
  });
  await openBalance();
}

describe('the forecast', () => {
  test('a projection of 3,900 runs out after about 280 days and ends about 300 short', async () => {
    await openForecast({ spent: '780.00' });

    expect(
      await screen.findByText('Your balance may run out around October 2027'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText("You'd be about $300 short when your lease ends in Jan 2028."),
    ).toBeOnTheScreen();
  });

  test('has no amount while the balance is hidden', async () => {
    await openForecast({ spent: '780.00' });

    await pressButton('Hide balance');

    expect(
      await screen.findByText("You'd be short when your lease ends in Jan 2028."),
    ).toBeOnTheScreen();
  });

  test('a projection under budget finishes ahead', async () => {
    await openForecast({ spent: '400.00' });

    expect(
      await screen.findByText("You're on track to finish about $1,600 ahead"),
    ).toBeOnTheScreen();
  });

  test('says that it is an estimate of one shared balance', async () => {
    await openForecast({ spent: '400.00' });

    expect(await screen.findByText('Estimate')).toBeOnTheScreen();
    expect(screen.getByText(/All your budgets draw on this one balance/)).toBeOnTheScreen();
  });

  test('links the responsible category to its change request', async () => {
    await openForecast({ spent: '780.00' });
    await screen.findByText('Fuel is furthest over its budget');

    await pressButton('Request change');

    expect(await screen.findByRole('heading', { name: 'Change fuel budget' })).toBeOnTheScreen();
  });

  test('links to the category when the provider takes no requests', async () => {
    await openForecast({ spent: '780.00', features: [] });

    await pressButton('See this budget');

    expect(await screen.findByRole('heading', { name: 'Fuel' })).toBeOnTheScreen();
  });

  test.each([
    [{ balance: null }, 'A forecast appears once your provider sends your balance.'],
    [{ budgets: [] }, 'A forecast appears once your provider sets up your budgets.'],
    [{ lease: { start_date: getRelativeDate(-37, 'month') } }, /nothing left to forecast/],
  ])('says why there is none for %j', async (driverOptions, expectedText) => {
    await launchAsNewDriver(driverOptions);

    await openBalance();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

test('the transactions of every category are listed', async () => {
  await launchAsNewDriver({
    budgets: [{ category: 'Fuel' }, { category: 'Tyres' }],
    transactions: [
      { category: 'Fuel', amount: '88.10' },
      { category: 'Tyres', amount: '420.00' },
    ],
  });

  await openBalance();

  expect(await screen.findByText('$88.10')).toBeOnTheScreen();
  expect(screen.getByText('$420.00')).toBeOnTheScreen();
  expect(screen.getByText(/ · Tyres$/)).toBeOnTheScreen();
});

describe('the export', () => {
  async function waitForSharedFile(phone) {
    await waitFor(() => expect(phone.documentFiles.sharedFiles).toHaveLength(1));
    return phone.documentFiles.sharedFiles[0];
  }

  test('shares a CSV of transactions and claims', async () => {
    const driver = await backend.createDriver({ transactions: [{ amount: '88.10' }] });
    await createClaim(driver, { amount: '82.40' });
    const phone = await renderApp({ driver });
    await openBalance();

    await pressButton('Export to CSV');

    const { fileName, mimeType, uri } = await waitForSharedFile(phone);
    const csv = atob(uri.split(',')[1]);
    expect(fileName).toBe(`Novalane-EXA482-activity-${getRelativeDate(0)}.csv`);
    expect(mimeType).toBe('text/csv');
    expect(csv).toContain('88.10');
    expect(csv).toContain('82.40');
  });

  test('is also in Settings', async () => {
    const { phone } = await launchAsNewDriver();
    await openTab('Settings');

    await pressButton(/Export to CSV/);

    expect(await waitForSharedFile(phone)).toMatchObject({ mimeType: 'text/csv' });
  });

  test('offline, it says why nothing was shared', async () => {
    const { phone } = await launchAsNewDriver();
    await openBalance();
    await setOnline(phone, false);

    await pressButton('Export to CSV');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(phone.documentFiles.sharedFiles).toEqual([]);
  });
});
