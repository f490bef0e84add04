import { filterDay, paidCents, refundsOf } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Notice } from '../../ui';
import { REFUND_LOOKS } from '../bookings/refundLooks';

export function Refunds({ sale: { bookings, paidWith } }) {
  const { t } = useTranslation();
  const formats = useFormats();

  if (paidWith === 'online') {
    return refundsOf(bookings).map(({ state, totalCents }) => (
      <Notice
        key={state}
        {...REFUND_LOOKS[state]}
        title={t(`desk.refund.${state}.title`, { amount: formats.money(totalCents) })}
      >
        {t(`desk.refund.${state}.body`)}
      </Notice>
    ));
  }

  const returnedCents = paidCents(filterDay(bookings, 'cancelled'));
  if (returnedCents === 0) return null;
  return (
    <Notice
      tone="sun"
      icon="cash-refund"
      title={t(`desk.refund.${paidWith}`, { amount: formats.money(returnedCents) })}
    >
      {t('desk.refund.atTill')}
    </Notice>
  );
}
