import { useWorkplace } from '@battigia/app-kit';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../connection';
import { Button, ButtonRow } from '../../ui';
import { CancelSheet } from './CancelSheet';

export function BookingChanges({ sale, booking, canMove }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { id: establishmentId } = useWorkplace();
  const [isCancelling, setCancelling] = useState(false);

  const move = () =>
    navigation.navigate('MoveBooking', {
      establishmentId,
      orderId: sale.id,
      bookingId: booking.id,
    });

  return (
    <>
      <ButtonRow>
        {canMove && (
          <Button kind="outline" disabled={!isOnline} onPress={move}>
            {t('desk.move.open')}
          </Button>
        )}
        <Button kind="outline" disabled={!isOnline} onPress={() => setCancelling(true)}>
          {t('desk.cancel.action', { context: sale.paidWith })}
        </Button>
      </ButtonRow>
      {isCancelling && (
        <CancelSheet sale={sale} booking={booking} onClose={() => setCancelling(false)} />
      )}
    </>
  );
}
