import { screen } from '@testing-library/react-native';

import {
  advanceClock,
  backend,
  createDriverEmail,
  createPhone,
  pressButton,
  relaunchApp,
  renderApp,
  setOnline,
  signInWithCode,
  typeText,
} from '../support';

const NO_LEASE_MESSAGE =
  'No lease found for this email. Ask your provider to check the email they hold.';

async function requestCode(email) {
  await typeText('Email', email);
  await pressButton('Email me a code');
}

test('check 1: an unknown email gets the no-lease message and loads no data', async () => {
  const phone = await renderApp();

  await signInWithCode('nobody@example.com');

  expect(await screen.findByText(NO_LEASE_MESSAGE)).toBeOnTheScreen();
  expect(phone.network.requests.filter((request) => !request.includes(' /auth/'))).toEqual([]);
});

test('a first sign-in leads through Lock setup to the lease', async () => {
  await renderApp();

  await signInWithCode(await createDriverEmail());
  await screen.findByText('Lock the app?');
  await pressButton('Continue');

  expect(await screen.findByText('2025 Mazda CX-5 Touring')).toBeOnTheScreen();
});

test('an email matches whatever its case and surrounding spaces', async () => {
  await renderApp();

  await signInWithCode(` ${(await createDriverEmail()).toUpperCase()} `);

  expect(await screen.findByText('Lock the app?')).toBeOnTheScreen();
});

test('the session survives a relaunch', async () => {
  const phone = await renderApp();
  await signInWithCode(await createDriverEmail());
  await pressButton('Continue');
  await screen.findByTestId('tab-Home');

  await relaunchApp(phone);

  expect(await screen.findByText('2025 Mazda CX-5 Touring')).toBeOnTheScreen();
});

test('a malformed email is refused beside its field, without a request', async () => {
  const phone = await renderApp();

  await requestCode('sam@example');

  expect(await screen.findByText('Enter an email like name@example.com.')).toBeOnTheScreen();
  expect(phone.network.requests).not.toContain('POST /auth/email/start');
});

test('a wrong code is refused, and the right one still works', async () => {
  const email = await createDriverEmail();
  await renderApp();
  await requestCode(email);
  await screen.findByText('Check your email');
  const code = await backend.getLatestCode(email);

  await typeText('6-digit code', code === '000000' ? '111111' : '000000');
  await screen.findByText(/That code isn't right/);
  await typeText('6-digit code', code);

  expect(await screen.findByText('Lock the app?')).toBeOnTheScreen();
});

test('the code input is not fully transparent, so TalkBack reaches it', async () => {
  await renderApp();

  await requestCode('robin@example.com');

  expect(await screen.findByLabelText('6-digit code')).toBeVisible();
});

test('a new code can be sent after 30 seconds', async () => {
  const email = await createDriverEmail();
  const phone = await renderApp();
  await requestCode(email);
  await screen.findByText(/You can ask for a new code in/);

  await advanceClock(phone, 30_000);
  await pressButton('Send a new code');
  await screen.findByText("We've sent you a new code.");
  await typeText('6-digit code', await backend.getLatestCode(email));

  expect(await screen.findByText('Lock the app?')).toBeOnTheScreen();
});

test('an unreachable server gets a retry message, and the retry keeps the typed email', async () => {
  const phone = await renderApp({ phone: createPhone({ isOnline: false }) });
  await requestCode('robin@example.com');
  await screen.findByText("We couldn't reach Novalane. Check your connection and try again.");

  await setOnline(phone, true);
  await pressButton('Email me a code');

  expect(await screen.findByText(/code we sent to robin@example.com/)).toBeOnTheScreen();
});
