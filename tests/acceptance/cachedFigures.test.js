import { act, screen, waitFor } from '@testing-library/react-native';

import {
  advanceClock,
  backend,
  createPhone,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  setOnline,
  waitUntilCached,
  waitUntilGone,
} from '../support';
import { launchAsNewDriver, openCategory } from '../support/figures';

const HOUR_MS = 60 * 60 * 1000;
const OFFLINE_BANNER = /^You're offline\. Updated .*\d:\d\d [ap]m$/;
const STALE_WARNING = 'These figures may be out of date';

async function launchWithSavedCache() {
  const { driver, phone } = await launchAsNewDriver();
  for (const text of ['2025 Mazda CX-5 Touring', '1842.15', 'projected_annual_spend']) {
    await waitUntilCached(phone, driver, text);
  }
  return phone;
}

async function relaunchOffline(phone, elapsedMs) {
  await setOnline(phone, false);
  await advanceClock(phone, elapsedMs);
  await relaunchApp(phone);
}

test('a launch draws Home from the cache before any request finishes', async () => {
  const phone = await launchWithSavedCache();
  phone.network.stallRequests();

  await relaunchApp(phone);

  expect(screen.getByText('22 months to go')).toBeOnTheScreen();
  expect(screen.getByText('$1,842.15')).toBeOnTheScreen();
  expect(screen.getByText('All on track')).toBeOnTheScreen();
});

test("a launch sends Home's requests without waiting for a reply", async () => {
  const phone = await launchWithSavedCache();
  phone.network.stallRequests();
  const earlierRequestCount = phone.network.requests.length;

  await relaunchApp(phone);

  await waitFor(() =>
    expect(phone.network.requests.slice(earlierRequestCount)).toEqual(
      expect.arrayContaining([
        'GET /lease',
        'GET /balance',
        'GET /budgets',
        'GET /readings',
        'GET /statements',
      ]),
    ),
  );
});

test('offline, Home shows the cache under the time of its update', async () => {
  await relaunchOffline(await launchWithSavedCache(), 23 * HOUR_MS);

  expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(screen.getByText('$1,842.15')).toBeOnTheScreen();
  expect(screen.queryByText(STALE_WARNING)).toBeNull();
});

test('a cache older than 24 hours shows with a stale warning', async () => {
  await relaunchOffline(await launchWithSavedCache(), 25 * HOUR_MS);

  expect(await screen.findByText(STALE_WARNING)).toBeOnTheScreen();
  expect(screen.getByText('$1,842.15')).toBeOnTheScreen();
});

test('the banner goes when the connection returns', async () => {
  const phone = await launchWithSavedCache();
  await relaunchOffline(phone, HOUR_MS);
  await screen.findByText(OFFLINE_BANNER);

  await setOnline(phone, true);

  await waitUntilGone(/Updated /);
  expect(screen.getByText('$1,842.15')).toBeOnTheScreen();
});

test('a server that is down leaves the cache up and says so', async () => {
  const phone = await launchWithSavedCache();
  phone.network.failRequests();

  await relaunchApp(phone);

  expect(await screen.findByText(/^Can't refresh right now\. Updated /)).toBeOnTheScreen();
  expect(screen.getByText('$1,842.15')).toBeOnTheScreen();
});

test('offline, Budgets shows although only Home was opened', async () => {
  await relaunchOffline(await launchWithSavedCache(), HOUR_MS);

  await openTab('Budgets');

  expect(await screen.findByText('$2,300 left')).toBeOnTheScreen();
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
});

test('offline, a category that was never opened shows its figures', async () => {
  await relaunchOffline(await launchWithSavedCache(), HOUR_MS);

  await openCategory('Fuel');

  expect(screen.getByText('$2,300.00')).toBeOnTheScreen();
});

test('leaving the app saves the cache without waiting for its timer', async () => {
  const { phone } = await launchAsNewDriver();
  await screen.findByText('$1,842.15');

  await act(async () => phone.appState.setStatus('background'));
  await relaunchOffline(phone, 0);

  expect(screen.getByText('$1,842.15')).toBeOnTheScreen();
});

test('with no cache, a failure offers Retry', async () => {
  const phone = createPhone();
  phone.network.failRequests(/^\/lease$/);
  await renderApp({ phone, driver: await backend.createDriver() });
  await screen.findByText("We couldn't load this");

  phone.network.intercept(null);
  await pressButton('Retry');

  expect(await screen.findByText('22 months to go')).toBeOnTheScreen();
});
