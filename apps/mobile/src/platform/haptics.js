import { Platform, Vibration } from 'react-native';

// Android's patterns alternate pauses and buzzes. An iPhone's buzz has a fixed length, so its
// patterns list only the milliseconds from one start to the next.
const { first, further } = Platform.select({
  android: { first: [0, 160], further: [90, 160] },
  ios: { first: [0], further: [550] },
});

/** A full vibration: lighter taps get lost at a busy gate, and iOS drops them while filming. */
export function buzz(times) {
  Vibration.vibrate([first, ...Array(times - 1).fill(further)].flat());
}
