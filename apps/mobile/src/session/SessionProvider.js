import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import { i18n } from '../locales';
import { createSession } from './createSession';

const SessionContext = createContext(null);

export function SessionProvider({ children, ...outsideWorld }) {
  const [session] = useState(() =>
    createSession({ ...outsideWorld, getLanguage: () => i18n.language }),
  );

  useEffect(() => {
    session.restore();
  }, [session]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export const useApi = () => use(SessionContext).api;

export const useConnection = () => use(SessionContext).connection;

export function useSession() {
  const { subscribe, getStatus, signIn, signOut } = use(SessionContext);
  return { status: useSyncExternalStore(subscribe, getStatus), signIn, signOut };
}
