import { leadingBooking, moveChoices, stayOf } from '@battigia/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineHint, useIsOnline } from '../../connection';
import { BackHeader, Button, QueryView, Screen, Text } from '../../ui';
import { DeskProblem } from '../desk/DeskProblem';
import { SpotPicker } from '../desk/SpotPicker';
import { useFreeSpots, useSale, useSaleChange } from '../desk/useDesk';
import { useDeskWords } from '../desk/useDeskWords';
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
  const move = useSaleChange(sale.id, 'move');
  const [scope, setScope] = useState(null);
  const [spotId, setSpotId] = useState(null);

  const choices = moveChoices(sale.bookings, booking);
  const chosen = choices.find((choice) => choice.scope === scope) ?? choices[0];
  const plan = useFreeSpots(stayOf(chosen.bookings).dates);
  const picked = plan.data?.spots.find((spot) => spot.id === spotId);
  // A move takes the spot itself, so one that is under way or unanswered keeps its target.
  const isUndecided = !move.isIdle && !move.error?.isRefusal;
  const target = picked?.state === 'free' || isUndecided ? picked : null;

  function pick(spot) {
    if (move.isPending) return;
    move.reset();
    setSpotId(spot.id);
  }

  function confirm() {
    const bookingIds = chosen.bookings.map(({ id }) => id);
    move.mutate({ bookingIds, spotId }, { onSuccess: () => navigation.goBack() });
  }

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
        <ScopeOptions choices={choices} chosen={chosen} onChoose={setScope} />
        <Text variant="note" color="mute">
          {t('desk.move.hint', { name: words.name(sale.customerName), context: sale.paidWith })}
        </Text>
      </SpotPicker>
    </Screen>
  );
}
