import { getAdapters } from '../adapters/registry';
import { UNREVOKED_TOKENS_KEY } from '../constants/storageKeys';
import { createMutex } from '../stores/mutex';
import { api } from './api';

const runExclusively = createMutex();

async function readTokens() {
  return JSON.parse((await getAdapters().secureStore.getItem(UNREVOKED_TOKENS_KEY)) ?? '[]');
}

function updateTokens(transformTokens) {
  return runExclusively(async () => {
    const tokens = transformTokens(await readTokens());
    await getAdapters().secureStore.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens));
  });
}

/** Returns true when the server no longer accepts `token`. */
async function revokeToken(token) {
  try {
    await api.post('/auth/logout', undefined, { headers: { Authorization: `Bearer ${token}` } });
    return true;
  } catch (error) {
    return error.status === 401;
  }
}

/** Saves `token` until the server has revoked it, so that a sign-out made offline still counts. */
export function scheduleRevocation(token) {
  return updateTokens((tokens) => [...tokens, token]);
}

/** Revokes each saved token, and keeps those that the server could not be told about. */
export async function revokePendingTokens() {
  for (const token of await readTokens()) {
    if (await revokeToken(token)) {
      await updateTokens((tokens) => tokens.filter((savedToken) => savedToken !== token));
    }
  }
}
