import { capitalise, formatDate, formatMoney } from '@battigia/rules';
import { translator } from '../../locales/index.js';

function wordDates(dates, language) {
  if (dates.length === 1) return formatDate(dates[0], language);
  const first = formatDate(dates[0], language);
  return translator(language)('notifications.severalDays', { count: dates.length, first });
}

/** A stored notification's `title` and `body`. */
export function wordNotification({ type, establishmentName, details }, language) {
  const t = translator(language);
  const values = {
    beach: establishmentName,
    spots: details.spotLabels?.join(', '),
    when: details.dates && wordDates(details.dates, language),
    amount: formatMoney(details.amountCents ?? 0, language),
    reason: details.reason,
    // Some texts have a shorter form for when there is no amount or reason to give.
    context: details.amountCents || details.reason ? undefined : 'plain',
  };
  return {
    title: capitalise(t(`notifications.${type}.title`, values)),
    body: capitalise(t(`notifications.${type}.body`, values)),
  };
}
