import { createObservable } from '@battigia/api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { tokenStore } from '../platform/tokenStore';
import { isKept, packQueries } from './keptQueries';

const KEY = 'battigia.cache';

// Raise it when screens can no longer draw what an earlier release saved.
const FORMAT = 1;

/** Keeps a copy of the query cache on the device, for one sign-in at a time. */
export function createSavedCache({ api, queryClient }) {
  const savedHashes = createObservable([]);
  let packedHashes, owner, stopSaving;

  async function setItem(key, text) {
    // A save runs up to a second late, when this tab or another may have signed out.
    const saver = owner;
    if ((await tokenStore.read()) !== saver || saver !== owner) return;
    await AsyncStorage.setItem(key, text);
    savedHashes.set(packedHashes);
  }

  function serialize({ clientState, ...stamp }) {
    const queries = packQueries(clientState.queries);
    packedHashes = queries.map((query) => query.queryHash);
    const clockOffset = api.clockOffset.get();
    return JSON.stringify({ ...stamp, clockOffset, clientState: { queries } });
  }

  // With the offset, a phone whose clock is wrong still knows the date without the server.
  function deserialize(text) {
    const saved = JSON.parse(text);
    api.clockOffset.set(saved.clockOffset);
    return saved;
  }

  const storage = { getItem: AsyncStorage.getItem, removeItem: AsyncStorage.removeItem, setItem };
  const persister = createAsyncStoragePersister({ key: KEY, storage, serialize, deserialize });

  return {
    savedHashes,

    /** Resolves once what this sign-in saved earlier is back in the cache. */
    open(token) {
      let restoring;
      owner = token;
      [stopSaving, restoring] = persistQueryClient({
        queryClient,
        persister,
        // Enough of the token to tell sign-ins apart, and too little to use.
        buster: `${FORMAT} ${token.slice(-6)}`,
        // A pass bought in January must open in August.
        maxAge: Infinity,
        dehydrateOptions: { shouldDehydrateQuery: isKept, shouldDehydrateMutation: () => false },
      });
      return restoring;
    },

    erase() {
      stopSaving?.();
      owner = undefined;
      savedHashes.set([]);
      return persister.removeClient();
    },
  };
}
