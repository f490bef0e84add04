import './withoutEval';
import '@mantine/core/styles.layer.css';
import '@mantine/dates/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './base.css';
import { SessionContext } from '@battigia/app-kit';
import { MantineProvider } from '@mantine/core';
import { DatesProvider } from '@mantine/dates';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RouterProvider } from 'react-router';
import { createSession } from '../session/createSession';
import { createRouter } from './router';
import { resolveVariables, theme } from './theme';

/** `children` are drawn over every page, with the theme and the session at hand. */
export function App({ apiUrl, children }) {
  const { i18n } = useTranslation();
  const [session] = useState(() => createSession(apiUrl));
  const [router] = useState(createRouter);

  return (
    <MantineProvider theme={theme} cssVariablesResolver={resolveVariables} forceColorScheme="light">
      <DatesProvider settings={{ locale: i18n.language, weekendDays: [] }}>
        <SessionContext value={session}>
          <QueryClientProvider client={session.queryClient}>
            <RouterProvider router={router} />
            <Notifications position="bottom-center" limit={3} data-screen-only />
            {children}
          </QueryClientProvider>
        </SessionContext>
      </DatesProvider>
    </MantineProvider>
  );
}
