import { refundsOf } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Notice } from '../../ui';
import { REFUND_LOOKS } from '../bookings/refundLooks';

export function RefundNotices({ order }) {
  const { t } = useTranslation();
  const formats = useFormats();

  return refundsOf(order.bookings).map(({ state, totalCents }) => {
    const words = { total: formats.money(totalCents), name: order.establishment.name };
    return (
      <Notice key={state} {...REFUND_LOOKS[state]} title={t(`bookings.refund.${state}`, words)}>
        {t(`pass.refund.${state}`, words)}
      </Notice>
    );
  });
}
