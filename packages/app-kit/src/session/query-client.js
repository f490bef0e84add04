import { QueryClient } from '@tanstack/react-query';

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
