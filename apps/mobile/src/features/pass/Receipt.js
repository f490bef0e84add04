import { dateAt, refundsOf } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Text } from '../../ui';
import { PriceCard, PriceLine } from '../booking/PriceCard';

export function Receipt({ order: { bookings, establishment, createdAt } }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const refunded = refundsOf(bookings).find(({ state }) => state === 'done');
  const date = formats.date(dateAt(createdAt, establishment.timeZone), 'dayMonthYear');

  return (
    <PriceCard
      title={t('pass.receipt.title')}
      prices={bookings.map((booking) => booking.amountCents)}
      totalLabel={t('pass.receipt.total')}
    >
      {refunded && (
        <PriceLine label={t('pass.receipt.refunded')} value={formats.money(-refunded.totalCents)} />
      )}
      <Text variant="note" color="mute">
        {t('pass.receipt.paidTo', { name: establishment.name, date })}
      </Text>
    </PriceCard>
  );
}
