import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { backend, leaveApp, pressButton, renderApp, typeText } from '../support';

const LOCK_DELAY_MS = 6 * 60_000;

const listeners = new Set();

beforeAll(() => {
  jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** Calls the listeners as Android does: the newest first, until one handles the event. */
function pressAndroidBack() {
  return act(async () => [...listeners].reverse().some((listener) => listener()));
}

async function openClaimForm(options) {
  const phone = await renderApp({ driver: await backend.createDriver(), ...options });
  await pressButton('Claim a receipt');
  await screen.findByLabelText('Amount');
  return phone;
}

test('closes a form that is untouched', async () => {
  await openClaimForm();

  await pressAndroidBack();

  expect(screen.queryByLabelText('Amount')).toBeNull();
});

test('asks before closing a form with typed text', async () => {
  await openClaimForm();
  await typeText('Amount', '12.50');

  await pressAndroidBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('exits a locked app, and leaves the screen behind the lock open', async () => {
  const phone = await openClaimForm({ lockSetting: 'on' });
  phone.localAuth.outcome = 'refused';
  await leaveApp(phone, LOCK_DELAY_MS);

  await pressAndroidBack();

  expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('Amount', { includeHiddenElements: true })).toBeTruthy();
});
