import axios from 'axios';

/**
 * Returns a stand-in for the three identity providers. Its tokens come from the dev server's issuer,
 * so the server runs its real verification. Assign `account` to choose who signs in; null cancels.
 */
export function createFakeIdentity({ apiUrl }) {
  async function requestToken(provider, nonce) {
    if (!identity.account) return null;
    const body = { provider, nonce, ...identity.account };
    return (await axios.post(`${apiUrl}/dev/identity-tokens`, body)).data.id_token;
  }

  const identity = {
    requestAppleToken: (nonce) => requestToken('apple', nonce),
    requestPkceToken: (provider, nonce) => requestToken(provider.name, nonce),
    account: { email: 'sam@example.com' },
  };
  return identity;
}
