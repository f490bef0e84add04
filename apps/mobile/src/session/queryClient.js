import { createOneAttemptClient } from '@battigia/app-kit';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { HANDY_FOR, KEPT_KEYS } from './keptQueries';

// Coming back to the app refreshes what is on screen.
focusManager.setEventListener((setFocused) => {
  const listening = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => listening.remove();
});

export function createQueryClient() {
  const queryClient = createOneAttemptClient();
  // What leaves the memory also leaves the device.
  for (const key of KEPT_KEYS) queryClient.setQueryDefaults(key, { gcTime: HANDY_FOR });
  return queryClient;
}
