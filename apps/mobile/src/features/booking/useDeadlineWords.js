import { dateAt, formatTime } from '@battigia/rules';
import { useFormats } from '../../locales';

/** Turns a deadline into its `time` and `date` by the beach's clocks. */
export function useDeadlineWords(timeZone) {
  const formats = useFormats();
  return (deadline) => ({
    time: formatTime(deadline, timeZone),
    date: formats.date(dateAt(deadline, timeZone), 'long'),
  });
}
