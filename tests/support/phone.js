import { readFileSync } from 'node:fs';
import path from 'node:path';

import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import WebSocket from 'ws';

import App from '../../App';
import { getLockSettingKey, SESSION_KEY } from '../../constants/storageKeys';
import { createFakeAdapters } from '../../dev/fakes';
import { backend } from './backend';

const RECEIPT_PATH = path.join(__dirname, '../../server/internal/receipt/testdata/fuel-82.40.jpg');

const phones = [];

afterEach(() => phones.splice(0).forEach((phone) => phone.clock.cancelAllTimers()));

/** Returns the JPEG at `filePath` as a URI for the fake camera. */
function readPhotoUri(filePath) {
  return `data:image/jpeg;base64,${readFileSync(filePath).toString('base64')}`;
}

function createSocket(url, token) {
  const socket = new WebSocket(url, { headers: { Authorization: `Bearer ${token}` } });
  // Unlike a phone, `ws` throws an error event that has no listener. A close event follows it.
  socket.on('error', () => {});
  return socket;
}

/** Returns the fake adapters of a phone with nothing saved. `options` go to createFakeAdapters. */
export function createPhone(options) {
  const phone = createFakeAdapters({
    apiUrl: backend.url,
    platform: Platform.OS,
    createPhotoUri: () => readPhotoUri(RECEIPT_PATH),
    createSocket,
    ...options,
  });
  phones.push(phone);
  return phone;
}

/** Saves the session of `driver` on `phone`. A `lockSetting` of null leads to Lock setup. */
async function saveSession(phone, driver, { lockSetting = 'off' } = {}) {
  await phone.secureStore.setItem(SESSION_KEY, JSON.stringify(driver.session));
  if (lockSetting)
    await phone.secureStore.setItem(getLockSettingKey(driver.session.driver_id), lockSetting);
}

/**
 * Launches the whole app on `phone`, with `driver` signed in if given, and returns the phone once
 * the first screen is drawn.
 */
export async function renderApp({ driver, phone = createPhone(), lockSetting } = {}) {
  if (driver) await saveSession(phone, driver, { lockSetting });
  render(<App adapters={phone} apiUrl={backend.url} />);
  await screen.findAllByRole('heading');
  return phone;
}

/** Kills the app and launches it again with what `phone` has saved. */
export function relaunchApp(phone) {
  screen.unmount();
  return renderApp({ phone });
}
