import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  advanceClock,
  backend,
  createPhone,
  leaveApp,
  openTab,
  pressButton,
  relaunchApp,
  renderApp,
  signInWithCode,
  typeText,
  waitUntilCached,
} from '../support';

const MINUTE_MS = 60_000;
const LOCKED_TITLE = 'Novalane is locked';
const VEHICLE = '2025 Mazda CX-5 Touring';
const PASSCODE_ONLY = { hasPasscode: true, biometricName: null };
const NO_SCREEN_LOCK = { hasPasscode: false, biometricName: null };

/** Launches the app with the lock on and unlocks it. Later prompts are cancelled. */
async function renderUnlockedApp() {
  const driver = await backend.createDriver();
  const phone = await renderApp({ driver, lockSetting: 'on' });
  await screen.findByText(VEHICLE);
  phone.localAuth.outcome = 'refused';
  return { driver, phone };
}

function renderLockSetup(driver, phoneOptions) {
  return renderApp({ driver, phone: createPhone(phoneOptions), lockSetting: null });
}

function expectLocked() {
  expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  // Queries skip whatever is hidden from screen readers.
  expect(screen.queryByText(VEHICLE)).toBeNull();
}

describe('locking', () => {
  test('check 10: after 6 minutes away, the unlock prompt shows before any data', async () => {
    const { phone } = await renderUnlockedApp();

    await leaveApp(phone, 6 * MINUTE_MS);

    expectLocked();
    expect(screen.getByText(VEHICLE, { includeHiddenElements: true })).not.toBeVisible();
    await waitFor(() => expect(phone.localAuth.promptCount).toBe(2));
  });

  test('a launch is locked, with cached figures not even rendered', async () => {
    const { driver, phone } = await renderUnlockedApp();
    await waitUntilCached(phone, driver, VEHICLE);

    await relaunchApp(phone);

    expectLocked();
    expect(screen.queryByText(VEHICLE, { includeHiddenElements: true })).toBeNull();
  });

  test('4 minutes away does not lock', async () => {
    const { phone } = await renderUnlockedApp();

    await leaveApp(phone, 4 * MINUTE_MS);

    expect(screen.getByText(VEHICLE)).toBeVisible();
  });

  test('a cancelled prompt and 5 seconds away leave the app locked', async () => {
    const { phone } = await renderUnlockedApp();
    await leaveApp(phone, 6 * MINUTE_MS);

    await leaveApp(phone, 5000);

    expectLocked();
  });

  test('setting the clock back while away locks', async () => {
    const { phone } = await renderUnlockedApp();

    await act(async () => phone.appState.setStatus('background'));
    phone.clock.shiftWallClock(-8 * MINUTE_MS);
    await advanceClock(phone, 10 * MINUTE_MS);
    await act(async () => phone.appState.setStatus('active'));

    expectLocked();
  });

  test('the time away counts from the first move to the background', async () => {
    const { phone } = await renderUnlockedApp();

    await act(async () => phone.appState.setStatus('background'));
    await advanceClock(phone, 4 * MINUTE_MS);
    await act(async () => phone.appState.setStatus('inactive'));
    await leaveApp(phone, 2 * MINUTE_MS);

    expectLocked();
  });

  test('with the lock off, no time away locks', async () => {
    const phone = await renderApp({ driver: await backend.createDriver() });
    await screen.findByText(VEHICLE);

    await leaveApp(phone, 60 * MINUTE_MS);

    expect(screen.getByText(VEHICLE)).toBeVisible();
  });

  test('the app switcher shows no figures while the lock is on', async () => {
    const { phone } = await renderUnlockedApp();

    expect(phone.system.isHiddenInAppSwitcher).toBe(true);
  });

  test('figures are already hidden in the background, ready for the return', async () => {
    const { phone } = await renderUnlockedApp();

    await act(async () => phone.appState.setStatus('background'));

    expect(screen.queryByText(VEHICLE)).toBeNull();
  });

  test('an open dialog does not show in the app switcher', async () => {
    const { phone } = await renderUnlockedApp();
    await openTab('Settings');
    await pressButton('Sign out');

    await act(async () => phone.appState.setStatus('inactive'));

    expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).toBeNull();
  });

  test('an open dialog does not cover the lock', async () => {
    const { phone } = await renderUnlockedApp();
    await openTab('Settings');
    await pressButton('Sign out');

    await leaveApp(phone, 6 * MINUTE_MS);

    expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).toBeNull();
  });
});

describe('unlocking', () => {
  test('the lock works offline', async () => {
    const { driver, phone } = await renderUnlockedApp();
    await waitUntilCached(phone, driver, VEHICLE);
    await act(async () => phone.network.setOnline(false));
    await relaunchApp(phone);
    await screen.findByRole('button', { name: 'Unlock', disabled: false });

    phone.localAuth.outcome = 'success';
    await pressButton('Unlock');

    expect(await screen.findByText(VEHICLE)).toBeVisible();
  });

  test.each([
    ['a brief trip to the background', 20_000],
    ['a lock and an unlock', 6 * MINUTE_MS],
  ])('a form keeps its values through %s', async (_name, awayMs) => {
    const { phone } = await renderUnlockedApp();
    await openTab('Kilometres');
    await typeText('Odometer (km)', '20150');

    phone.localAuth.outcome = 'success';
    await leaveApp(phone, awayMs);

    expect(await screen.findByLabelText('Odometer (km)')).toHaveDisplayValue('20150');
  });

  test('when the phone has lost its screen lock, signing in again is the way in', async () => {
    const { driver, phone } = await renderUnlockedApp();
    phone.localAuth.capabilities = NO_SCREEN_LOCK;
    await relaunchApp(phone);
    await screen.findByText(/no longer has a face, fingerprint or passcode/);

    await pressButton('Sign in again');
    await signInWithCode(driver.email);
    await pressButton('Continue');

    expect(await screen.findByText(VEHICLE)).toBeVisible();
  });
});

describe('the setting', () => {
  test('turning the lock on in Lock setup is mirrored to the server', async () => {
    const driver = await backend.createDriver();
    await renderLockSetup(driver);

    fireEvent.press(await screen.findByRole('switch', { name: 'Face ID' }));
    await pressButton('Continue');

    await waitFor(async () => expect((await driver.api.get('/prefs')).lock_enabled).toBe(true));
  });

  test('lock_enabled presets Lock setup on a new phone', async () => {
    const driver = await backend.createDriver();
    await driver.api.put('/prefs', { lock_enabled: true });

    await renderLockSetup(driver);

    expect(await screen.findByRole('switch', { name: 'Face ID', checked: true })).toBeOnTheScreen();
  });

  test('without biometrics that option is disabled and explained, and the passcode stays', async () => {
    await renderLockSetup(await backend.createDriver(), { lockCapabilities: PASSCODE_ONLY });

    expect(await screen.findByRole('switch', { name: 'Face or fingerprint' })).toBeDisabled();
    expect(screen.getByText("Face or fingerprint isn't set up on this phone.")).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Device passcode' })).toBeEnabled();
  });

  test('without a passcode both options are disabled', async () => {
    await renderLockSetup(await backend.createDriver(), { lockCapabilities: NO_SCREEN_LOCK });

    expect(await screen.findAllByRole('switch', { disabled: true })).toHaveLength(2);
  });

  test('a setting that Lock setup cannot save is reported', async () => {
    const phone = await renderLockSetup(await backend.createDriver());
    jest.spyOn(phone.secureStore, 'setItem').mockRejectedValue(new Error('keystore unavailable'));

    await pressButton('Continue');

    expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });

  test('a setting that Settings cannot save is reported', async () => {
    const phone = await renderApp({ driver: await backend.createDriver() });
    await openTab('Settings');
    jest.spyOn(phone.secureStore, 'setItem').mockRejectedValue(new Error('keystore unavailable'));

    fireEvent.press(await screen.findByRole('switch', { name: 'Face ID' }));

    expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });

  test.each([
    ['success', false],
    ['refused', true],
  ])('turning the lock off with a prompt that ends in %s leaves it %s', async (outcome, isOn) => {
    const { phone } = await renderUnlockedApp();
    await openTab('Settings');
    const toggle = await screen.findByRole('switch', { name: 'Face ID' });

    phone.localAuth.outcome = outcome;
    await act(async () => fireEvent.press(toggle));

    expect(screen.getByRole('switch', { name: 'Face ID', checked: isOn })).toBeOnTheScreen();
  });
});
