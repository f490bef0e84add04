import { splitByRefund } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { useServerNow } from '../../session';
import { Notice } from '../../ui';
import { useDeadlineWords } from './useDeadlineWords';

const LOOKS = {
  final: { tone: 'sun', icon: 'information-outline' },
  refundable: { tone: 'ok', icon: 'shield-check-outline' },
};

/** The terms of a stay's `final` or `refundable` days, naming them unless they are all of it. */
export function RefundTerms({ kind, days, timeZone }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const deadlineWords = useDeadlineWords(timeZone);
  const part = splitByRefund(days, useServerNow())[kind];
  if (part.length === 0) return null;

  const words = {
    context: part.length < days.length ? 'some' : undefined,
    count: part.length,
    dates: formats.dates(part.map((day) => day.date)),
    ...deadlineWords(part[0].cancellableUntil),
  };
  return (
    <Notice {...LOOKS[kind]} title={t(`booking.${kind}.title`, words)}>
      {t(`booking.${kind}.body`, words)}
    </Notice>
  );
}
