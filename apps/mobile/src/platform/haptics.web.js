const BEAT_MS = 120;

/** Browsers let a page vibrate only once it has been touched, and Safari never does. */
export function buzz(times) {
  if (!navigator.userActivation?.hasBeenActive) return;
  navigator.vibrate?.(Array(2 * times - 1).fill(BEAT_MS));
}
