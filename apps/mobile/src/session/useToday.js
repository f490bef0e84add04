import { DEFAULT_TIME_ZONE, dateAt } from '@battigia/rules';
import { useClockReading } from './useClockReading';

/** Today's date at the seaside by the server's clock, wherever the phone is and however it is set. */
export function useToday(timeZone = DEFAULT_TIME_ZONE) {
  return useClockReading((now) => dateAt(now, timeZone));
}
