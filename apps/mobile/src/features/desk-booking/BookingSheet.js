import { useDeskWords, useSale, useWorkplace } from '@battigia/app-kit';
import { bookingActions, formatShortCode, leadingBooking } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineHint, useIsOnline } from '../../connection';
import { ListRow, QueryView, Sheet } from '../../ui';
import { StatusTag } from '../desk/StatusTag';
import { Arrival } from './Arrival';
import { BookingChanges } from './BookingChanges';
import { History } from './History';
import { PaymentDue } from './PaymentDue';
import { Refunds } from './Refunds';
import { SaleFacts } from './SaleFacts';

/** It opens at once on what the day has `listed`, so a check-in never waits for the whole sale. */
export function BookingSheet({ orderId, bookingId, listed = [], onClose }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { role, today } = useWorkplace();
  const query = useSale(orderId);

  const bookings = query.data?.bookings ?? listed.filter((each) => each.orderId === orderId);
  const booking =
    bookings.find(({ id }) => id === bookingId) ?? leadingBooking({ bookings, today });
  const actions = booking && bookingActions(booking, { bookings, today, role });
  const isAtGate = actions?.canCheckIn || actions?.canUndoCheckIn;

  const footer = (isAtGate || !isOnline) && (
    <>
      {isAtGate && <Arrival booking={booking} actions={actions} />}
      <OfflineHint>{t('desk.sheet.offline')}</OfflineHint>
    </>
  );

  return (
    <Sheet
      visible={isFocused}
      title={booking ? words.name(booking.customerName) : t('desk.sheet.title')}
      aside={booking && <StatusTag status={booking.status} />}
      footer={footer}
      onClose={onClose}
    >
      {booking && (
        <ListRow
          label={booking.spotLabel}
          title={words.day(booking.date)}
          note={t('desk.sheet.code', {
            code: formatShortCode(booking.shortCode),
            context: booking.source,
          })}
          style={styles.booking}
        />
      )}
      {(query.data || isOnline) && (
        <QueryView query={query}>
          {(sale) => (
            <>
              {sale.dueCents > 0 && <PaymentDue sale={sale} />}
              <Refunds sale={sale} />
              <SaleFacts sale={sale} />
              {actions.canCancel && (
                <BookingChanges sale={sale} booking={booking} canMove={actions.canMove} />
              )}
              {sale.history.length > 0 && <History entries={sale.history} />}
            </>
          )}
        </QueryView>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  booking: { paddingHorizontal: 0, paddingVertical: space.xs },
});
