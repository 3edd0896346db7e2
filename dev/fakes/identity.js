import axios from 'axios';

// The example of RFC 7636, appendix B.
const PKCE_PAIR = {
  verifier: 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk',
  challenge: 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
};

/**
 * Returns a stand-in for the three identity providers. Its tokens come from the dev server's issuer,
 * so the server runs its real verification. Assign `account` ({email, subject?, is_email_trusted?})
 * to choose who signs in; null cancels.
 */
export function createFakeIdentity({ apiUrl }) {
  async function postAsAccount(path, body) {
    if (!identity.account) return null;
    return (await axios.post(apiUrl + path, { ...body, ...identity.account })).data;
  }

  async function requestToken(provider, nonce) {
    return (await postAsAccount('/dev/identity-tokens', { provider, nonce }))?.id_token ?? null;
  }

  const identity = {
    requestAppleToken: (nonce) => requestToken('apple', nonce),
    requestPkceToken: (provider, nonce) => requestToken(provider.name, nonce),
    createPkcePair: async () => PKCE_PAIR,
    async openBrowser(authorizationUrl) {
      const body = { authorization_url: authorizationUrl };
      return (await postAsAccount('/dev/authorizations', body))?.redirect_url ?? null;
    },
    account: { email: 'sam@example.com' },
  };
  return identity;
}
