import { screen, waitFor } from '@testing-library/react-native';

import { createDriverEmail, createPhone, pressButton, renderApp, signInWithCode } from '../support';

const LOCK_SETUP_TITLE = 'Lock the app?';

async function continueWith(providerTitle, account) {
  const phone = await renderApp();
  phone.identity.account = account;
  await pressButton(`Continue with ${providerTitle}`);
  return phone;
}

describe.each(['Apple', 'Google', 'Microsoft'])('%s', (providerTitle) => {
  test('a trusted email signs in', async () => {
    await continueWith(providerTitle, { email: await createDriverEmail() });

    expect(await screen.findByText(LOCK_SETUP_TITLE)).toBeOnTheScreen();
  });

  test('a trusted email with no lease gets the no-lease message', async () => {
    await continueWith(providerTitle, { email: 'nobody@example.com' });

    expect(await screen.findByText(/^No lease found for this email\./)).toBeOnTheScreen();
  });

  test('an untrusted email is linked by code once, then signs straight in', async () => {
    const account = { email: `${providerTitle}@relay.example.com`, is_email_trusted: false };
    await continueWith(providerTitle, account);
    await screen.findByText('One more step');
    await signInWithCode(await createDriverEmail());
    await screen.findByText(LOCK_SETUP_TITLE);
    screen.unmount();

    await continueWith(providerTitle, account);

    expect(await screen.findByText(LOCK_SETUP_TITLE)).toBeOnTheScreen();
  });
});

test('cancelling stays on sign-in without an error', async () => {
  const phone = await continueWith('Google', null);

  await waitFor(() => expect(phone.network.requests.join()).toContain('POST /auth/'));
  await screen.findByRole('button', { name: 'Continue with Google', disabled: false });

  expect(screen.queryByText(/We couldn't/)).toBeNull();
});

test('a provider without settings on the server is disabled and says why', async () => {
  const phone = createPhone();
  phone.network.intercept(async (_config, send) => {
    const response = await send();
    const body = JSON.parse(response.data);
    body.items.find(({ name }) => name === 'google').is_configured = false;
    return { ...response, data: JSON.stringify(body) };
  });

  await renderApp({ phone });

  await screen.findByText("Google sign-in isn't set up yet. Use your email.");
  expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Continue with Apple' })).toBeEnabled();
});

test('an unreachable server gets the retry message', async () => {
  await renderApp({ phone: createPhone({ isOnline: false }) });

  await pressButton('Continue with Apple');

  expect(await screen.findByText(/^We couldn't reach Novalane\./)).toBeOnTheScreen();
});
