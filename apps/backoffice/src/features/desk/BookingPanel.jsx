import { useDeskWords, useSale } from '@battigia/app-kit';
import {
  bookingActions,
  formatShortCode,
  keptBookings,
  leadingBooking,
  paidCents,
  staysBySpot,
} from '@battigia/rules';
import { Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useWorkplace } from '../../session';
import { QueryView } from '../../ui';
import { Arrival, Changes } from './BookingActions';
import { History, Refunds } from './BookingRecord';
import { Fact } from './Fact';
import { PanelDrawer, PanelHeader } from './Panel';
import { PhoneLink } from './PhoneLink';
import { StatusTag } from './StatusTag';
import { PaymentDue } from './TillEntry';

/** The panel over a list, for as long as one of its rows is `opened`. */
export function BookingDrawer({ opened, onClose }) {
  return (
    <PanelDrawer onClose={onClose}>
      {opened && <BookingPanel orderId={opened.orderId} bookingId={opened.id} onClose={onClose} />}
    </PanelDrawer>
  );
}

export function BookingPanel({ orderId, bookingId, onClose }) {
  const { t } = useTranslation();
  const query = useSale(orderId);
  const booking =
    query.data &&
    (query.data.bookings.find(({ id }) => id === bookingId) ?? leadingBooking(query.data));

  return (
    <Stack>
      <PanelHeader
        title={booking ? t('desk.spot', { spot: booking.spotLabel }) : t('desk.sheet.title')}
        aside={booking && <StatusTag status={booking.status} />}
        onClose={onClose}
      />
      <QueryView query={query}>
        {(sale) => <Booking key={booking.id} sale={sale} booking={booking} />}
      </QueryView>
    </Stack>
  );
}

function Booking({ sale, booking }) {
  const { role, today } = useWorkplace();
  const actions = bookingActions(booking, { bookings: sale.bookings, today, role });
  return (
    <>
      <Facts sale={sale} booking={booking} />
      {sale.dueCents > 0 && <PaymentDue sale={sale} />}
      <Refunds sale={sale} />
      {(actions.canCheckIn || actions.canUndoCheckIn) && <Arrival booking={booking} {...actions} />}
      {actions.canCancel && <Changes sale={sale} booking={booking} canMove={actions.canMove} />}
      <History entries={sale.history} />
    </>
  );
}

function Facts({ sale: { bookings, customerName, customerPhone, note, paidWith }, booking }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const stays = bookings.length > 1 ? staysBySpot(keptBookings(bookings)) : [];
  const stayLabel = ({ spotIds: [id], spotLabels: [spot] }) =>
    stays.length === 1 && id === booking.spotId ? t('desk.stay') : t('desk.spot', { spot });

  return (
    <Stack gap={6}>
      <Fact label={t('desk.guest')}>{words.name(customerName)}</Fact>
      {customerPhone && (
        <Fact label={t('desk.phone')}>
          <PhoneLink phone={customerPhone} />
        </Fact>
      )}
      <Fact label={t('desk.day')}>{words.day(booking.date)}</Fact>
      {stays.map((stay) => (
        <Fact key={stay.spotIds[0]} label={stayLabel(stay)}>
          {words.dates(stay.dates)}
        </Fact>
      ))}
      <Fact label={t('desk.code')}>{formatShortCode(booking.shortCode)}</Fact>
      {paidWith !== 'later' && (
        <Fact label={t(`desk.paid.${paidWith}`)}>{words.money(paidCents(bookings))}</Fact>
      )}
      {note && <Fact label={t('desk.sheet.note')}>{note}</Fact>}
      {booking.source === 'resale' && (
        <Text size="sm" c="mute">
          {t('desk.resale')}
        </Text>
      )}
    </Stack>
  );
}
