import { createHash } from 'node:crypto';

import { signInAsync } from 'expo-apple-authentication';
import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';

import { identity } from './identity';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'identity-token' })),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (_algorithm, text, { encoding }) =>
      crypto.createHash('sha256').update(text).digest(encoding),
  };
});

const PROVIDER = {
  client_id: 'client-1',
  redirect_uri: 'novalane://oauth',
  authorization_endpoint: 'https://issuer.example/authorize',
  token_endpoint: 'https://issuer.example/token',
};

const createChallenge = (verifier) => createHash('sha256').update(verifier).digest('base64url');
const getAuthorizationParams = () => new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams;

/** Makes the browser return with `query` and the state that the request carried. */
function redirectWith(query) {
  openAuthSessionAsync.mockImplementation(async (url) => ({
    type: 'success',
    url: `novalane://oauth?${query}&state=${new URL(url).searchParams.get('state')}`,
  }));
}

test("Apple's sheet gets the nonce and returns the token", async () => {
  signInAsync.mockResolvedValue({ identityToken: 'apple-token' });

  expect(await identity.requestAppleToken('nonce-1')).toBe('apple-token');
  expect(signInAsync.mock.lastCall[0].nonce).toBe('nonce-1');
});

test("cancelling Apple's sheet returns null", async () => {
  signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

  expect(await identity.requestAppleToken('nonce-1')).toBeNull();
});

test('the PKCE flow sends the nonce and returns the token', async () => {
  redirectWith('code=code-1');

  expect(await identity.requestPkceToken(PROVIDER, 'nonce-1')).toBe('identity-token');
  expect(getAuthorizationParams().get('nonce')).toBe('nonce-1');
});

test('the PKCE flow exchanges the code with the verifier of its challenge', async () => {
  redirectWith('code=code-1');

  await identity.requestPkceToken(PROVIDER, 'nonce-1');

  const { code, extraParams } = exchangeCodeAsync.mock.lastCall[0];
  expect(code).toBe('code-1');
  expect(createChallenge(extraParams.code_verifier)).toBe(
    getAuthorizationParams().get('code_challenge'),
  );
});

test('declining consent in the PKCE flow returns null', async () => {
  redirectWith('error=access_denied');

  expect(await identity.requestPkceToken(PROVIDER, 'nonce-1')).toBeNull();
});

test('any other error in the PKCE flow rejects', async () => {
  redirectWith('error=invalid_request');

  await expect(identity.requestPkceToken(PROVIDER, 'nonce-1')).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test('createPkcePair returns the S256 challenge of its verifier', async () => {
  const { verifier, challenge } = await identity.createPkcePair();

  expect(challenge).toBe(createChallenge(verifier));
});

test('closing the browser returns null', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });

  expect(await identity.openBrowser('https://issuer.example', 'novalane://oauth')).toBeNull();
});
