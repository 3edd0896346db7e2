import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getQueryCacheKey } from '../../constants/storageKeys';
import { backend } from './backend';

/** Presses the enabled button called `name`, once it appears. */
export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name) {
  fireEvent.press(await screen.findByTestId(`tab-${name}`));
}

/** Sets the DateField called `label` to `date` (YYYY-MM-DD) through the fake picker. */
export async function pickDate(label, date) {
  await pressButton(label);
  await typeText('YYYY-MM-DD', date);
  await pressButton('Done');
  await waitUntilGone('YYYY-MM-DD');
}

export function waitUntilGone(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

export function setOnline(phone, isOnline) {
  return act(async () => phone.network.setOnline(isOnline));
}

export function advanceClock(phone, durationMs) {
  return act(async () => phone.clock.advance(durationMs));
}

/** Sends the app to the background for `durationMs`, then brings it back. */
export async function leaveApp(phone, durationMs) {
  await act(async () => phone.appState.setStatus('background'));
  await advanceClock(phone, durationMs);
  await act(async () => phone.appState.setStatus('active'));
}

/** Waits until the saved query cache of `driver` holds `text`. A change is saved within a second. */
export function waitUntilCached(phone, driver, text) {
  const key = getQueryCacheKey(driver.session.driver_id);
  return waitFor(async () => expect(await phone.storage.getItem(key)).toContain(text));
}

/** Waits until the WebSocket is open, so that a change made next arrives as a live update. */
export function waitUntilLive(phone) {
  return waitFor(() => expect(phone.network.sockets.at(-1)?.readyState).toBe(1));
}

/** Requests a code for `email` on the current sign-in screen, and types the one that is mailed. */
export async function signInWithCode(email) {
  await typeText('Email', email);
  await pressButton('Email me a code');
  await screen.findByText('Check your email');
  await typeText('6-digit code', await backend.getLatestCode(email.trim().toLowerCase()));
}
