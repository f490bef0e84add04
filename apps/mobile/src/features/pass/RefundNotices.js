import { refundsOf } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Notice, useCall } from '../../ui';
import { REFUND_LOOKS } from '../bookings/refundLooks';

export function RefundNotices({ order }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const call = useCall();
  const { name, phone } = order.establishment;
  const callBeach = phone && { label: t('establishment.call'), onPress: () => call(phone) };

  return refundsOf(order.bookings).map(({ state, totalCents }) => {
    const words = { total: formats.money(totalCents), name, phone };
    return (
      <Notice
        key={state}
        {...REFUND_LOOKS[state]}
        action={state === 'failed' && callBeach}
        title={t(`bookings.refund.${state}`, words)}
      >
        {t(`pass.refund.${state}`, { ...words, context: phone && 'phone' })}
      </Notice>
    );
  });
}
