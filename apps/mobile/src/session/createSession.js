import { createApi, createConnection, createObservable, queryKeys } from '@battigia/api';
import { matchQuery } from '@tanstack/react-query';
import { forgetFiles } from '../platform/files';
import { links } from '../platform/links';
import { tokenStore } from '../platform/tokenStore';
import { chosenBeachStore } from './chosenBeachStore';
import { createQueryClient } from './queryClient';
import { createSavedCache } from './savedCache';

const ignore = () => null;

// Browser tabs share the store, and another one may have signed in afresh meanwhile.
async function forgetToken(token) {
  if ((await tokenStore.read()) === token) await tokenStore.clear();
}

/**
 * Who is signed in on this device, with the API and the cache that belong to them. Its status is
 * `restoring`, `signedIn`, `signedOut`, `signedOutEverywhere`, `deleted`, or `expired` when the
 * server ended the sign-in.
 */
export function createSession({ apiUrl, httpAdapter, openSocket, pushChannel, getLanguage }) {
  const status = createObservable('restoring');
  let token = null;
  let isLeaving = false;

  const queryClient = createQueryClient();
  const onSignedOut = () => isLeaving || end('expired');
  const account = { baseUrl: apiUrl, getToken: () => token, onSignedOut };
  const api = createApi({ ...account, adapter: httpAdapter, getLanguage });
  const connection = createConnection({ ...account, api, queryClient, openSocket });
  const savedCache = createSavedCache({ api, queryClient });

  function become(nextStatus, nextToken) {
    token = nextToken;
    status.set(nextStatus);
  }

  async function end(nextStatus) {
    const ended = token;
    become(nextStatus, null);
    // This also silences the device when the server could not be told.
    pushChannel?.unregister().catch(ignore);
    await Promise.allSettled([
      forgetToken(ended),
      savedCache.erase(),
      chosenBeachStore.clear(),
      forgetFiles(),
    ]);
    // Sign in is already asking for the public settings.
    queryClient.removeQueries({
      predicate: (query) => !matchQuery({ queryKey: queryKeys.options }, query),
    });
    queryClient.getMutationCache().clear();
  }

  // The live feed may hear of the end before the answer arrives, and that is no expiry.
  async function leave(tellServer, nextStatus) {
    isLeaving = true;
    try {
      await tellServer();
      connection.feed.stop();
      await end(nextStatus);
      links.forget();
    } catch (error) {
      if (error.code === 'signed_out') await end('expired');
      throw error;
    } finally {
      isLeaving = false;
    }
  }

  return {
    api,
    connection: { ...connection, pushChannel, savedHashes: savedCache.savedHashes },
    queryClient,
    getStatus: status.get,
    subscribe: status.subscribe,

    async restore() {
      const stored = await tokenStore.read().catch(ignore);
      await (stored ? savedCache.open(stored) : savedCache.erase()).catch(ignore);
      become(stored ? 'signedIn' : 'signedOut', stored);
    },

    // Where the token cannot be stored, the sign-in still lasts until the app is closed.
    async signIn(granted) {
      await tokenStore.write(granted.token).catch(ignore);
      // A late answer to the last account may have reached the cache since it signed out.
      queryClient.removeQueries();
      await savedCache.open(granted.token).catch(ignore);
      queryClient.setQueryData(queryKeys.me, granted.profile);
      become('signedIn', granted.token);
    },

    // The device forgets the account even when the server cannot be told.
    signOut: () => leave(() => api.accounts.signOut().catch(ignore), 'signedOut'),

    signOutEverywhere: () => leave(api.accounts.signOutEverywhere, 'signedOutEverywhere'),
    deleteAccount: () => leave(api.accounts.deleteMe, 'deleted'),
  };
}
