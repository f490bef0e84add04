import * as Brightness from 'expo-brightness';
import { AppState, Platform } from 'react-native';

let usualLevel = null;
let lastChange = Promise.resolve();

async function raise() {
  usualLevel ??= await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

async function restore() {
  if (usualLevel === null) return;
  if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
  else await Brightness.setBrightnessAsync(usualLevel);
  usualLevel = null;
}

// Changes take turns, or a quick return would remember full brightness as the usual level.
// One that the phone refuses is let go: the code still scans.
function change(step) {
  lastChange = lastChange.then(step).catch(() => {});
}

/** Turns the screen up full, until the function that it returns is called. */
export function brightenScreen() {
  change(raise);
  // On iOS the level would otherwise follow the user into other apps.
  const listening = AppState.addEventListener('change', (state) =>
    change(state === 'active' ? raise : restore),
  );
  return () => {
    listening.remove();
    change(restore);
  };
}
