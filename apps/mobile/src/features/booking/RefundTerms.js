import { splitByRefund } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { useServerNow } from '../../session';
import { Notice } from '../../ui';
import { useDeadlineWords } from './useDeadlineWords';

export function RefundTerms({ days, timeZone }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const deadlineWords = useDeadlineWords(timeZone);
  const { final, refundable } = splitByRefund(days, useServerNow());

  const titleOf = (key, part) =>
    t(key, {
      context: part.length < days.length ? 'some' : undefined,
      dates: formats.dates(part.map((day) => day.date)),
    });

  return (
    <>
      {final.length > 0 && (
        <Notice tone="sun" icon="information-outline" title={titleOf('booking.final.title', final)}>
          {t('booking.final.body', deadlineWords(final[0].cancellableUntil))}
        </Notice>
      )}
      {refundable.length > 0 && (
        <Notice
          tone="ok"
          icon="shield-check-outline"
          title={titleOf('booking.refundable.title', refundable)}
        >
          {t('booking.refundable.body', {
            count: refundable.length,
            ...deadlineWords(refundable[0].cancellableUntil),
          })}
        </Notice>
      )}
    </>
  );
}
