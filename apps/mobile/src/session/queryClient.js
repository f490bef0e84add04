import { QueryClient, focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { HANDY_FOR, KEPT_KEYS } from './keptQueries';

// Coming back to the app refreshes what is on screen.
focusManager.setEventListener((setFocused) => {
  const listening = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => listening.remove();
});

// A call is made once, at once: never repeated, and never held back until the network returns.
const ONE_ATTEMPT = { retry: false, networkMode: 'always' };

export function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { ...ONE_ATTEMPT, refetchOnReconnect: true },
      mutations: ONE_ATTEMPT,
    },
  });
  // What leaves the memory also leaves the device.
  for (const key of KEPT_KEYS) queryClient.setQueryDefaults(key, { gcTime: HANDY_FOR });
  return queryClient;
}
