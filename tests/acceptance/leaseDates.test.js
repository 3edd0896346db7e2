import { screen } from '@testing-library/react-native';

import { pressButton } from '../support';
import { launchAt, resetServerClock } from '../support/figures';

const ODOMETER_PROMPT = '31 March odometer reading';

afterEach(resetServerClock);

test('a lease from 31 January has one month elapsed on 28 February', async () => {
  await launchAt('2027-02-28T12:00:00Z', { timeZone: 'UTC', lease: { start_date: '2027-01-31' } });

  expect(await screen.findByText('35 months to go')).toBeOnTheScreen();
});

test.each([
  ['Australia/Sydney', '22 months to go'],
  ['America/Los_Angeles', '23 months to go'],
])("today is the phone's date in %s", async (timeZone, expectedText) => {
  await launchAt('2027-01-10T20:40:00Z', { timeZone, lease: { start_date: '2025-11-11' } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a lease that has not started shows 0% and the full term', async () => {
  await launchAt('2027-01-10T12:00:00Z', {
    lease: { start_date: '2027-02-01', next_deduction_date: '2027-02-04' },
  });

  expect(await screen.findByText('36 months to go')).toBeOnTheScreen();
  expect(screen.getByText('0% of 36 months')).toBeOnTheScreen();
  expect(screen.getByText('Your lease starts on 1 Feb')).toBeOnTheScreen();
});

test('a lease past its term shows 100% and no next deduction', async () => {
  await launchAt('2027-01-10T12:00:00Z', {
    lease: { start_date: '2023-12-01', next_deduction_date: '2026-11-26' },
  });

  expect(await screen.findByText('0 months to go')).toBeOnTheScreen();
  expect(screen.getByText('100% of 36 months')).toBeOnTheScreen();
  expect(screen.getByText('No deductions remain')).toBeOnTheScreen();
});

test.each([
  ['2027-01-20', 'Sun 31 Jan · monthly'],
  ['2027-02-10', 'Expected Sun 28 Feb · monthly'],
  ['2027-03-10', 'Expected Wed 31 Mar · monthly'],
])('on %s a monthly deduction set for 31 January reads "%s"', async (today, expectedText) => {
  await launchAt(`${today}T12:00:00Z`, {
    lease: {
      start_date: '2026-01-31',
      next_deduction_date: '2027-01-31',
      pay_frequency: 'monthly',
    },
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the balance shows the date of its snapshot', async () => {
  await launchAt('2027-01-10T12:00:00Z', {
    lease: { start_date: '2026-01-01' },
    balance: { as_of: '2027-01-07' },
  });

  expect(await screen.findByText('As of 7 Jan')).toBeOnTheScreen();
});

describe('the odometer prompt on Home', () => {
  const lease = { start_date: '2026-01-01' };

  test('opens Kilometres on 31 March', async () => {
    await launchAt('2027-03-31T12:00:00Z', { lease });

    await pressButton(new RegExp(ODOMETER_PROMPT));

    expect(await screen.findByRole('heading', { name: 'Kilometres' })).toBeOnTheScreen();
  });

  test('is absent in January', async () => {
    await launchAt('2027-01-10T12:00:00Z', { lease });

    await screen.findByText('No readings yet');

    expect(screen.queryByText(ODOMETER_PROMPT)).toBeNull();
  });
});
