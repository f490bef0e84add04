import { refundsOf } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Notice } from '../../ui';
import { REFUND_LOOKS } from '../bookings/refundLooks';
import { RefundOwed } from './PaymentDue';

export function Refunds({ sale }) {
  const { t } = useTranslation();
  const formats = useFormats();

  return refundsOf(sale.bookings).map(({ state, totalCents }) =>
    state === 'owed' ? (
      <RefundOwed key={state} sale={sale} />
    ) : (
      <Notice
        key={state}
        {...REFUND_LOOKS[state]}
        title={t(`desk.refund.${state}.title`, { amount: formats.money(totalCents) })}
      >
        {t(sale.paidWith === 'online' ? `desk.refund.${state}.body` : 'desk.refund.atTill')}
      </Notice>
    ),
  );
}
