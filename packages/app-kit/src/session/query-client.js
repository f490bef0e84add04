import { QueryClient, useQueryClient } from '@tanstack/react-query';

// A call is made once, at once: never repeated, and never held back until the network returns.
const ONE_ATTEMPT = { retry: false, networkMode: 'always' };

export function createOneAttemptClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { ...ONE_ATTEMPT, refetchOnReconnect: true },
      mutations: ONE_ATTEMPT,
    },
  });
}

const FAILED_ON_SCREEN = { type: 'active', predicate: ({ state }) => state.status === 'error' };

/** What one outage broke, one Retry mends. */
export function useRetryFailed() {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries(FAILED_ON_SCREEN);
}
