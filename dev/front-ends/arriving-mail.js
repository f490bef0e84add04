import { SECOND } from '@battigia/rules';
import { QueryClient, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const GLANCE = 4 * SECOND;
const TIME_TO_COPY = 20 * SECOND;
const EMPTY_INBOX = { id: 'none' };

const deskCache = new QueryClient();

async function fetchNewest(deskUrl) {
  const reply = await fetch(`${deskUrl}/mail?limit=1`);
  const [newest = EMPTY_INBOX] = await reply.json();
  return newest;
}

/** The message that has just reached the dev inbox, if any. A desk out of reach gives none. */
export function useArrivingMail(deskUrl, tokenStore) {
  const { data: newest } = useQuery(
    {
      queryKey: ['newest-mail', deskUrl],
      queryFn: () => fetchNewest(deskUrl),
      refetchInterval: ({ state }) => (state.error ? 30 * SECOND : SECOND),
      networkMode: 'always',
      retry: false,
    },
    deskCache,
  );

  // What was in the inbox before the app opened is no news.
  const [seenId, setSeenId] = useState(null);
  if (newest && !seenId) setSeenId(newest.id);
  const mail = newest?.to && newest.id !== seenId ? newest : null;

  // A sign-in code stays up until it is used. Once someone is in, a glance is enough,
  // but for an SMS, which has no subject: its code may be the one that verifies their number.
  useEffect(() => {
    if (!mail) return;
    const timer = setInterval(
      async () => {
        if (await tokenStore.read()) setSeenId(mail.id);
      },
      mail.subject ? GLANCE : TIME_TO_COPY,
    );
    return () => clearInterval(timer);
  }, [mail, tokenStore]);

  return { mail, dismiss: () => setSeenId(mail.id) };
}
