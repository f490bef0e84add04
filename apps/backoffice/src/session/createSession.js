import { createApi, createConnection, createObservable, queryKeys } from '@battigia/api';
import { createOneAttemptClient } from '@battigia/app-kit';
import { i18n } from '../locales';
import { forgetAccount, stored } from './stored';

/** Its status is `signedIn`, `signedOut`, or `expired` when the server ended the sign-in. */
export function createSession(apiUrl) {
  let token = stored.token.read();
  const status = createObservable(token ? 'signedIn' : 'signedOut');
  const queryClient = createOneAttemptClient();
  const account = { baseUrl: apiUrl, getToken: () => token, onSignedOut: () => end('expired') };
  const api = createApi({ ...account, getLanguage: () => i18n.language });
  const connection = createConnection({ ...account, api, queryClient });

  function end(nextStatus) {
    // Another tab may have signed in afresh meanwhile.
    if (stored.token.read() === token) forgetAccount();
    token = null;
    status.set(nextStatus);
    queryClient.clear();
  }

  return {
    api,
    connection,
    queryClient,
    getStatus: status.get,
    subscribe: status.subscribe,
    newKey: () => crypto.getRandomValues(new Uint32Array(4)).join('-'),

    signIn(granted) {
      token = granted.token;
      stored.token.write(token);
      queryClient.clear();
      queryClient.setQueryData(queryKeys.me, granted.profile);
      status.set('signedIn');
    },

    // The browser forgets the account even when the server cannot be told.
    async signOut() {
      connection.feed.stop();
      await Promise.allSettled([api.accounts.signOut()]);
      end('signedOut');
    },
  };
}
