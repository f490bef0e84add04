import {
  dateAt,
  formatDate,
  formatDates,
  formatTime,
  stayOf,
  stillCancellable,
} from '@battigia/rules';
import { notice } from '../../../mail/blocks.js';

/** Until when the bookings can be cancelled, by the beach's clocks, or that they no longer can. */
export function refundTerms({ t, language }, bookings, { now, timeZone }) {
  const refundable = stillCancellable(bookings, now);
  if (refundable.length === 0) return notice('sun', t('mail.terms.final'), t('mail.terms.tooLate'));

  const [{ cancellableUntil }] = refundable;
  const deadline = {
    time: formatTime(cancellableUntil, timeZone),
    date: formatDate(dateAt(cancellableUntil, timeZone), language),
  };
  const laterDays =
    stayOf(refundable).dates.length > 1 ? [t('mail.terms.laterDays', deadline)] : [];
  const final = bookings.filter((booking) => !refundable.includes(booking));
  if (final.length === 0) {
    return notice('ok', t('mail.terms.free'), t('mail.terms.until', deadline), ...laterDays);
  }
  return notice(
    'sun',
    t('mail.terms.finalDays', { days: formatDates(stayOf(final).dates, language) }),
    t('mail.terms.restUntil', deadline),
    ...laterDays,
  );
}
