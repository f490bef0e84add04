import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { loadQrDecoder } from './qrDecoder';

/**
 * Asks for the camera and gets it ready. Its status is `starting`, `ready`, `failed`, `denied`, or
 * `blocked` when only the phone's settings can allow it.
 */
export function useCamera() {
  const [permission, askPermission, readPermission] = useCameraPermissions({ request: true });
  const [progress, setProgress] = useState('starting');
  const isGranted = permission?.granted;

  useEffect(() => {
    if (!isGranted || progress !== 'starting') return;
    loadQrDecoder().then(
      () => setProgress('ready'),
      () => setProgress('failed'),
    );
  }, [isGranted, progress]);

  // Whoever comes back from the settings may have allowed it there.
  useEffect(() => {
    if (isGranted !== false) return;
    const listening = AppState.addEventListener('change', (state) => {
      if (state === 'active') readPermission();
    });
    return () => listening.remove();
  }, [isGranted, readPermission]);

  const refusal = permission?.canAskAgain ? 'denied' : 'blocked';
  return {
    status: isGranted === false ? refusal : progress,
    fail: () => setProgress('failed'),
    retry() {
      setProgress('starting');
      askPermission();
    },
  };
}
