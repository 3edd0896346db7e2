import { useMutation } from '@tanstack/react-query';

import { getAdapters } from '../adapters/registry';
import { api, ApiError } from './api';
import { useApiQuery } from './queries';
import { beginSession } from './session.service';

/** @typedef {import('./api-types').components['schemas']} Schemas */

// The codes with which the server's callback reports that the driver backed out.
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

async function postJson(path, body) {
  return (await api.post(path, body)).data;
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['IdentityProviderList']>} */
export function useIdentityProvidersQuery() {
  return useApiQuery({
    topic: 'identity-providers',
    path: '/auth/identity-providers',
    params: { platform: getAdapters().system.platform },
    meta: { isPersisted: false },
  });
}

/** The mutation takes an email address, and has a one-time code sent to it. */
export function useSendCodeMutation() {
  return useMutation({ mutationFn: (email) => postJson('/auth/email/start', { email }) });
}

async function verifyCode({ email, code, linkToken }) {
  try {
    const session = linkToken
      ? await postJson('/auth/oauth/link', { email, code, link_token: linkToken })
      : await postJson('/auth/email/verify', { email, code });
    await beginSession(session);
  } catch (error) {
    if (error.code !== 'unauthorized') throw error;
    throw new ApiError({ code: 'wrong_code', message: error.message, status: error.status });
  }
}

/** The mutation takes {email, code, linkToken?} and begins the session. */
export function useVerifyCodeMutation() {
  return useMutation({ mutationFn: verifyCode });
}

/** @param {Schemas['IdentityProvider']} provider */
async function signInWithToken(provider) {
  const { identity } = getAdapters();
  const { nonce } = await postJson('/auth/nonce');
  const idToken =
    provider.flow === 'native'
      ? await identity.requestAppleToken(nonce)
      : await identity.requestPkceToken(provider, nonce);
  if (!idToken) return null;
  return postJson('/auth/oauth', { provider: provider.name, id_token: idToken, nonce });
}

/** @param {Schemas['IdentityProvider']} provider */
async function signInWithBrowser(provider) {
  const { identity } = getAdapters();
  const { verifier, challenge } = await identity.createPkcePair();
  /** @type {Schemas['BrowserSignIn']} */
  const start = await postJson('/auth/oauth/browser', {
    provider: provider.name,
    code_challenge: challenge,
  });
  const redirectUrl = await identity.openBrowser(start.authorization_url, start.redirect_uri);
  if (!redirectUrl) return null;

  const { searchParams } = new URL(redirectUrl);
  const errorCode = searchParams.get('error');
  if (CANCELLATION_ERRORS.includes(errorCode)) return null;
  if (errorCode) throw new Error(`${provider.name} sign-in redirected with error=${errorCode}`);
  return postJson('/auth/oauth/exchange', {
    code: searchParams.get('code'),
    code_verifier: verifier,
  });
}

/** @returns {Promise<Schemas['Session'] | Schemas['LinkChallenge'] | null>} Null when cancelled. */
async function requestIdentitySession(provider) {
  try {
    return await (provider.flow === 'browser' ? signInWithBrowser : signInWithToken)(provider);
  } catch (error) {
    if (error instanceof ApiError && error.code !== 'unauthorized') throw error;
    throw new ApiError({ code: 'identity_refused', message: error.message });
  }
}

/**
 * The mutation takes 'apple', 'google' or 'microsoft' and begins the session. When the server cannot
 * trust the account's email, it resolves to a link token for useVerifyCodeMutation instead.
 */
export function useIdentitySignInMutation() {
  const providersQuery = useIdentityProvidersQuery();
  return useMutation({
    async mutationFn(providerName) {
      const { items } =
        providersQuery.data ?? (await providersQuery.refetch({ throwOnError: true })).data;
      const provider = items.find(({ name }) => name === providerName);
      if (!provider.is_configured) {
        throw new ApiError({
          code: 'identity_provider_not_configured',
          message: `the server has no settings for ${providerName}`,
        });
      }
      const reply = await requestIdentitySession(provider);
      if (reply?.token) await beginSession(reply);
      return reply?.link_token ?? null;
    },
  });
}
