import { SessionContext } from '@battigia/app-kit';
import { QueryClientProvider } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { i18n } from '../locales';
import { createSession } from './createSession';

export function SessionProvider({ children, ...outsideWorld }) {
  const [session] = useState(() => ({
    ...createSession({ ...outsideWorld, getLanguage: () => i18n.language }),
    newKey: randomUUID,
  }));

  useEffect(() => {
    session.restore();
  }, [session]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
