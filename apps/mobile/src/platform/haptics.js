import { Platform, Vibration } from 'react-native';

const BUZZ_MS = 160;
const GAP_MS = 90;
// An iPhone's buzz has a fixed length, and its pattern lists only the times between the starts.
const IOS_BEAT_MS = 550;

/** A full vibration: lighter taps get lost at a busy gate, and iOS drops them while filming. */
export function buzz(times) {
  const [first, next] =
    Platform.OS === 'ios' ? [0, IOS_BEAT_MS] : [0, GAP_MS].map((wait) => [wait, BUZZ_MS]);
  Vibration.vibrate([first, ...Array(times - 1).fill(next)].flat());
}
