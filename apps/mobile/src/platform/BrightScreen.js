import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { brightenScreen } from './brightness';

/** Keeps the screen bright and awake for as long as it is mounted. */
export function BrightScreen() {
  // A browser may refuse to stay awake, and there is then nothing to undo.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => brightenScreen(), []);
  return null;
}
