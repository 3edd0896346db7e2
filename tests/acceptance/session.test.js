import { screen, waitFor } from '@testing-library/react-native';

import { getQueryCacheKey } from '../../constants/storageKeys';
import {
  backend,
  createPhone,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  setOnline,
  signInWithCode,
  waitUntilCached,
  waitUntilLive,
} from '../support';

const VEHICLE = '2025 Mazda CX-5 Touring';
const SIGNED_OUT_MESSAGE = "You've been signed out. Please sign in again.";

async function renderSignedInApp() {
  const driver = await backend.createDriver();
  const phone = await renderApp({ driver });
  await screen.findByText(VEHICLE);
  return { driver, phone };
}

async function signOut() {
  await openTab('Settings');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByText('Email me a code');
}

function waitUntilRevoked(driver) {
  return waitFor(() => expect(driver.api.get('/lease')).rejects.toMatchObject({ status: 401 }));
}

test('Settings shows the account, the provider and the version', async () => {
  const { driver } = await renderSignedInApp();

  await openTab('Settings');

  expect(await screen.findByText(driver.email)).toBeOnTheScreen();
  expect(screen.getByText('Example Leasing')).toBeOnTheScreen();
  expect(screen.getByText(/^Novalane \d+\.\d+\.\d+/)).toBeOnTheScreen();
});

test('signing out revokes the session', async () => {
  const { driver } = await renderSignedInApp();

  await signOut();

  await waitUntilRevoked(driver);
});

test('signing out deletes the cache and the saved documents', async () => {
  const { driver, phone } = await renderSignedInApp();
  await waitUntilCached(phone, driver, VEHICLE);
  await phone.documentFiles.save(driver.session.driver_id, 'statement.pdf', new Uint8Array(1));

  await signOut();

  expect(phone.storage.listKeys()).toEqual([]);
  expect(phone.documentFiles.listPaths()).toEqual([]);
});

test("signing out deletes the camera's temporary photos", async () => {
  const { phone } = await renderSignedInApp();
  const deleteCachedPhotos = jest.spyOn(phone.camera, 'deleteCachedPhotos');

  await signOut();

  await waitFor(() => expect(deleteCachedPhotos).toHaveBeenCalled());
});

test('a sign-out made offline is revoked on reconnect, even after a relaunch', async () => {
  const { driver, phone } = await renderSignedInApp();
  await setOnline(phone, false);
  await signOut();
  await relaunchApp(phone);
  await expect(driver.api.get('/lease')).resolves.toMatchObject({ vehicle: VEHICLE });

  await setOnline(phone, true);

  await waitUntilRevoked(driver);
});

test('a 401 returns to sign-in', async () => {
  const driver = await backend.createDriver();
  await driver.api.post('/auth/logout');

  await renderApp({ driver });

  expect(await screen.findByText(SIGNED_OUT_MESSAGE)).toBeOnTheScreen();
});

test('an open app returns to sign-in when the provider changes the email', async () => {
  const { driver, phone } = await renderSignedInApp();
  await waitUntilLive(phone);

  await driver.feed.post('/feed/leases', [{ ...driver.leaseRow, email: `new-${driver.email}` }]);

  expect(await screen.findByText(SIGNED_OUT_MESSAGE)).toBeOnTheScreen();
});

test('the next driver sees nothing of the previous one', async () => {
  const nextDriver = await backend.createDriver({ lease: { vehicle: '2026 Kia EV5' } });
  const { driver, phone } = await renderSignedInApp();
  await waitUntilCached(phone, driver, VEHICLE);
  await driver.api.post('/auth/logout');
  await screen.findByText(SIGNED_OUT_MESSAGE);

  phone.network.stallRequests(/^\/lease/);
  await signInWithCode(nextDriver.email);
  await pressButton('Continue');
  await screen.findByTestId('tab-Home');

  expect(screen.queryByText(VEHICLE)).toBeNull();
});

test('a returning driver skips Lock setup', async () => {
  const { driver } = await renderSignedInApp();
  await signOut();

  await signInWithCode(driver.email);

  expect(await screen.findByText(VEHICLE)).toBeOnTheScreen();
});

test('a cache in another format is discarded', async () => {
  const { driver, phone } = await renderSignedInApp();
  await waitUntilCached(phone, driver, VEHICLE);
  const key = getQueryCacheKey(driver.session.driver_id);
  const cache = JSON.parse(await phone.storage.getItem(key));
  screen.unmount();
  const upgradedPhone = createPhone({ isOnline: false });
  await upgradedPhone.storage.setItem(key, JSON.stringify({ ...cache, buster: 'other' }));

  await renderApp({ driver, phone: upgradedPhone });

  expect(await screen.findByText('Connect to the internet to load this.')).toBeOnTheScreen();
});
