import { fireEvent, screen } from '@testing-library/react-native';

import {
  backend,
  getRelativeDate,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  setOnline,
  waitUntilCached,
} from '../support';
import { launchAsNewDriver } from '../support/figures';

const MAZDA_BALANCE = '$1,842.15';
const COROLLA_BALANCE = '$355.20';

/** The Mazda started last, so it is the default lease. */
async function launchWithTwoLeases(corollaOverrides) {
  const driver = await backend.createDriver();
  await backend.loadLease(driver.provider, {
    lease: {
      driver_ref: driver.leaseRow.driver_ref,
      email: driver.email,
      vehicle: '2023 Toyota Corolla',
      rego: 'DKT19R',
      start_date: getRelativeDate(-30, 'month'),
      ...corollaOverrides,
    },
    balance: { available: '355.20' },
    budgets: [{ category: 'Tyres' }],
  });
  const phone = await renderApp({ driver });
  await screen.findByText(MAZDA_BALANCE);
  return { driver, phone };
}

async function switchLease(name) {
  await pressButton(/^Switch lease/);
  fireEvent.press(await screen.findByRole('radio', { name }));
}

test('a driver with one lease has no switcher', async () => {
  const { driver, phone } = await launchAsNewDriver();

  await waitUntilCached(phone, driver, '"/leases"');

  expect(screen.queryByRole('button', { name: /^Switch lease/ })).toBeNull();
});

test("switching shows the other lease's figures", async () => {
  await launchWithTwoLeases();

  await switchLease(/Corolla/);

  expect(await screen.findByText(COROLLA_BALANCE)).toBeOnTheScreen();
  expect(await screen.findByText('6 months to go')).toBeOnTheScreen();
});

test('the other tabs follow the switch', async () => {
  await launchWithTwoLeases();
  await switchLease(/Corolla/);

  await openTab('Budgets');

  expect(await screen.findByText('Tyres')).toBeOnTheScreen();
  expect(screen.queryByText('Fuel')).toBeNull();
});

test("the first lease's figures never stand in for the second's", async () => {
  const { phone } = await launchWithTwoLeases();
  phone.network.stallRequests(/^\/balance$/);

  await switchLease(/Corolla/);

  await screen.findByText('6 months to go');
  expect(screen.queryByText(MAZDA_BALANCE)).toBeNull();
});

test('the choice and the cache of each lease survive an offline relaunch', async () => {
  const { driver, phone } = await launchWithTwoLeases();
  await switchLease(/Corolla/);
  await screen.findByText(COROLLA_BALANCE);
  await waitUntilCached(phone, driver, '355.20');
  await setOnline(phone, false);

  await relaunchApp(phone);

  expect(screen.getByText(COROLLA_BALANCE)).toBeOnTheScreen();
  await switchLease(/Mazda/);
  expect(await screen.findByText(MAZDA_BALANCE)).toBeOnTheScreen();
});

test('offline, a lease that was never opened leaves a way back', async () => {
  const { phone } = await launchWithTwoLeases();
  await screen.findByRole('button', { name: /^Switch lease/ });
  await setOnline(phone, false);
  await switchLease(/Corolla/);
  await screen.findByText('Connect to the internet to load this.');

  await switchLease(/Mazda/);

  expect(await screen.findByText(MAZDA_BALANCE)).toBeOnTheScreen();
});

test('a past lease is listed as closed', async () => {
  await launchWithTwoLeases({ closed_on: getRelativeDate(-15, 'month') });

  await pressButton(/^Switch lease/);

  expect(await screen.findByText(/^DKT19R · Closed /)).toBeOnTheScreen();
});
