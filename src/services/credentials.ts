import {ignoreFailure} from '../utils/async';
import type {SecretStorage} from './platform';

const TOKEN_KEY = 'token';

/** The bearer token: in secret storage, and in memory for each request. */
export function createCredentials(secrets: SecretStorage) {
  let token: string | null = null;
  return {
    getToken: () => token,

    /** An unreadable keychain means signing in again, which keeps drafts. */
    async loadToken() {
      token = await secrets
        .getItem(TOKEN_KEY)
        .catch(() => secrets.getItem(TOKEN_KEY))
        .catch(() => null);
    },

    async storeToken(newToken: string) {
      await secrets.setItem(TOKEN_KEY, newToken);
      token = newToken;
    },

    async clearToken() {
      token = null;
      await secrets.removeItem(TOKEN_KEY).catch(ignoreFailure);
    },
  };
}
