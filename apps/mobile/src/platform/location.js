import { HOUR, MINUTE, SECOND } from '@battigia/rules';
import * as Location from 'expo-location';

const GOOD_FOR = 10 * MINUTE;
const BETTER_THAN_NONE_FOR = HOUR;

// The list waits for the position at start, so it is less patient than someone who just asked.
const PATIENCE = { asked: 20 * SECOND, unasked: 3 * SECOND };

function takeFix(mayAsk) {
  const fix = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    maximumAge: GOOD_FOR,
    mayShowUserSettingsDialog: mayAsk,
  });
  const givenUp = new Promise((resolve) =>
    setTimeout(resolve, PATIENCE[mayAsk ? 'asked' : 'unasked']),
  );
  return Promise.race([fix.catch(() => null), givenUp]);
}

/**
 * Resolves to `{ position, isDenied }`, with a null position when the device may not or cannot tell.
 * The system asks for permission only with `mayAsk`.
 */
export async function locate({ mayAsk }) {
  const { granted, status } = await (mayAsk
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!granted) return { position: null, isDenied: status === 'denied' };

  const fix =
    (await Location.getLastKnownPositionAsync({ maxAge: GOOD_FOR })) ??
    (await takeFix(mayAsk)) ??
    (await Location.getLastKnownPositionAsync({ maxAge: BETTER_THAN_NONE_FOR }));
  const position = fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
  return { position, isDenied: false };
}
