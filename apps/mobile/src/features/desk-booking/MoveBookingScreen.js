import { useDeskWords, useMove, useSale } from '@battigia/app-kit';
import { leadingBooking } from '@battigia/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OfflineHint, useIsOnline } from '../../connection';
import { BackHeader, Button, QueryView, Screen, Text } from '../../ui';
import { DeskProblem } from '../desk/DeskProblem';
import { SpotPicker } from '../desk/SpotPicker';
import { Workplace } from '../desk/Workplace';
import { ScopeOptions } from './ScopeOptions';

export function MoveBookingScreen({ route }) {
  const { t } = useTranslation();
  const { establishmentId, orderId, bookingId } = route.params;
  const header = <BackHeader title={t('desk.move.title')} />;
  return (
    <Workplace establishmentId={establishmentId} lowestRole="manager" header={header}>
      <SaleToMove header={header} orderId={orderId} bookingId={bookingId} />
    </Workplace>
  );
}

function SaleToMove({ header, orderId, bookingId }) {
  const query = useSale(orderId);
  const sale = query.data;
  if (!sale) {
    return (
      <Screen header={header}>
        <QueryView query={query} />
      </Screen>
    );
  }
  const booking = sale.bookings.find(({ id }) => id === bookingId) ?? leadingBooking(sale);
  return <Move header={header} sale={sale} booking={booking} />;
}

function Move({ header, sale, booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useDeskWords();
  const isOnline = useIsOnline();
  const { move, scope, plan, target, pick, confirm } = useMove(sale, booking, () =>
    navigation.goBack(),
  );

  const footer = (
    <>
      <DeskProblem error={move.error} />
      <Button
        kind="main"
        disabled={!target || !isOnline}
        loading={move.isPending}
        onPress={confirm}
      >
        {target ? t('desk.move.confirm', { spot: target.label }) : t('desk.tapFreeSpot')}
      </Button>
      <OfflineHint />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <SpotPicker plan={plan} chosenIds={target ? [target.id] : []} onPick={pick}>
        <ScopeOptions {...scope} />
        <Text variant="note" color="mute">
          {t('desk.move.hint', { name: words.name(sale.customerName), context: sale.paidWith })}
        </Text>
      </SpotPicker>
    </Screen>
  );
}
