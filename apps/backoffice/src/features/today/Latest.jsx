import { latestBookings } from '@battigia/rules';
import { Text, Title, UnstyledButton } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui';
import { BookingLine } from './BookingLine';
import classes from './Today.module.css';

const SHOWN = 6;

export function Latest({ day: { bookings, dayState }, onSelect }) {
  const { t } = useTranslation();
  return (
    <section aria-label={t('today.latest')}>
      <Title order={2} mb="sm">
        {t('today.latest')}
      </Title>
      {bookings.length === 0 ? (
        <Card>
          <Text fw={700}>{t(`manage.empty.${dayState}.title`)}</Text>
          <Text size="sm" c="mute">
            {t(`manage.empty.${dayState}.body`)}
          </Text>
        </Card>
      ) : (
        <Card flush>
          {latestBookings(bookings, SHOWN).map((booking) => (
            <UnstyledButton
              key={booking.id}
              className={classes.row}
              onClick={() => onSelect({ bookingId: booking.id })}
            >
              <BookingLine booking={booking} />
            </UnstyledButton>
          ))}
        </Card>
      )}
    </section>
  );
}
