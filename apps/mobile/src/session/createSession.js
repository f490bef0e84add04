import { createApi, createConnection, queryKeys } from '@battigia/api';
import { links } from '../platform/links';
import { tokenStore } from '../platform/tokenStore';
import { createQueryClient } from './queryClient';

const ignore = () => null;

// Browser tabs share the store, and another one may have signed in afresh meanwhile.
async function forgetToken(token) {
  if ((await tokenStore.read()) === token) await tokenStore.clear();
}

/**
 * Who is signed in on this device, with the API and the cache that belong to them. Its status is
 * `restoring`, `signedIn`, `signedOut`, or `expired` when the server ended the sign-in.
 */
export function createSession({ apiUrl, httpAdapter, openSocket, getLanguage }) {
  const listeners = new Set();
  let status = 'restoring';
  let token = null;

  const queryClient = createQueryClient();
  const account = { baseUrl: apiUrl, getToken: () => token, onSignedOut: () => end('expired') };
  const api = createApi({ ...account, adapter: httpAdapter, getLanguage });
  const connection = createConnection({ ...account, api, queryClient, openSocket });

  function become(nextStatus, nextToken) {
    status = nextStatus;
    token = nextToken;
    listeners.forEach((listener) => listener());
  }

  async function end(nextStatus) {
    const ended = token;
    become(nextStatus, null);
    await forgetToken(ended).catch(ignore);
    queryClient.clear();
  }

  return {
    api,
    connection,
    queryClient,
    getStatus: () => status,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async restore() {
      const stored = await tokenStore.read().catch(ignore);
      become(stored ? 'signedIn' : 'signedOut', stored);
    },

    // Where the token cannot be stored, the sign-in still lasts until the app is closed.
    async signIn(granted) {
      await tokenStore.write(granted.token).catch(ignore);
      queryClient.setQueryData(queryKeys.me, granted.profile);
      become('signedIn', granted.token);
    },

    // The device forgets the account even when the server cannot be told.
    async signOut() {
      await api.accounts.signOut().catch(ignore);
      await end('signedOut');
      links.forget();
    },
  };
}
