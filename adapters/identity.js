import * as AppleAuthentication from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import * as Crypto from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

// Microsoft includes the `oid` claim only with the profile scope.
const SCOPES = ['openid', 'email', 'profile'];

/** Each sign-in method resolves to null when the driver cancels. */
export const identity = {
  /** Shows the Sign in with Apple sheet, and returns an identity token that carries `nonce`. */
  async requestAppleToken(nonce) {
    try {
      const credential = await AppleAuthentication.signInAsync({
        requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
        nonce,
      });
      return credential.identityToken;
    } catch (error) {
      if (error.code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },

  /**
   * Runs the authorization code flow with PKCE, and returns an identity token that carries `nonce`.
   * @param {import('../services/api-types').components['schemas']['IdentityProvider']} provider
   */
  async requestPkceToken(provider, nonce) {
    const client = { clientId: provider.client_id, redirectUri: provider.redirect_uri };
    const endpoints = {
      authorizationEndpoint: provider.authorization_endpoint,
      tokenEndpoint: provider.token_endpoint,
    };
    const request = new AuthRequest({
      ...client,
      scopes: SCOPES,
      prompt: 'select_account',
      extraParams: { nonce },
    });

    const result = await request.promptAsync(endpoints);
    if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
    if (result.type !== 'success') return null;

    const tokens = await exchangeCodeAsync(
      { ...client, code: result.params.code, extraParams: { code_verifier: request.codeVerifier } },
      endpoints,
    );
    return tokens.idToken;
  },

  /** Returns a random PKCE verifier with its S256 challenge. */
  async createPkcePair() {
    const verifier = `${Crypto.randomUUID()}${Crypto.randomUUID()}`;
    const digest = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, verifier, {
      encoding: Crypto.CryptoEncoding.BASE64,
    });
    const challenge = digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
    return { verifier, challenge };
  },

  /** Opens `authorizationUrl` in the system browser, and returns the URL that it redirects to. */
  async openBrowser(authorizationUrl, redirectUri) {
    const result = await openAuthSessionAsync(authorizationUrl, redirectUri);
    return result.type === 'success' ? result.url : null;
  },
};
