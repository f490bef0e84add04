import { createContext, use, useSyncExternalStore } from 'react';

/** Each app provides `{ api, connection, newKey, subscribe, getStatus, signIn, signOut }`. */
export const SessionContext = createContext(null);

export const useApi = () => use(SessionContext).api;

export const useConnection = () => use(SessionContext).connection;

export function useSession() {
  const { subscribe, getStatus, signIn, signOut } = use(SessionContext);
  return { status: useSyncExternalStore(subscribe, getStatus), signIn, signOut };
}

/** `{ isLive, since }`. While it is not live, `since` is the Date it last was, or null. */
export function useLiveStatus() {
  const { subscribe, get } = useConnection().feed.status;
  return useSyncExternalStore(subscribe, get);
}
