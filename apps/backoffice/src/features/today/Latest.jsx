import { useDeskWords } from '@battigia/app-kit';
import { latestBookings, remarkOn } from '@battigia/rules';
import { Text, Title, UnstyledButton } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui';
import { Guest } from '../desk/Guest';
import { StatusTag } from '../desk/StatusTag';
import classes from './Today.module.css';

const SHOWN = 6;

export function BookingLine({ booking }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const { remark, alert } = remarkOn(booking);
  const time = booking.checkedInAt && words.time(booking.checkedInAt);
  const note = `${t(`manage.remarks.${remark}`, { time })} · ${words.money(booking.amountCents)}`;
  return (
    <>
      <Guest label={booking.spotLabel} name={booking.customerName} note={note} alert={alert} />
      <StatusTag status={booking.status} />
    </>
  );
}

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
