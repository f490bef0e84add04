import { SECOND } from '@battigia/rules';
import { QueryClient, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const SHOWN_FOR = 20 * SECOND;
const EMPTY_INBOX = { id: 'none' };

const deskCache = new QueryClient();

async function fetchNewest(deskUrl) {
  const reply = await fetch(`${deskUrl}/mail?limit=1`);
  const [newest = EMPTY_INBOX] = await reply.json();
  return newest;
}

/** The message that has just reached the dev inbox, if any. A desk out of reach gives none. */
export function useArrivingMail(deskUrl) {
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
  const mail = newest?.subject && newest.id !== seenId ? newest : null;

  useEffect(() => {
    const timer = mail && setTimeout(() => setSeenId(mail.id), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [mail]);

  return { mail, dismiss: () => setSeenId(mail.id) };
}
