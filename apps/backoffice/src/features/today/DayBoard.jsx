import { useDeskWords } from '@battigia/app-kit';
import { runsBeach } from '@battigia/rules';
import { Box, Button, Stack } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useWorkplace } from '../../session';
import { BeachPlan, Card, EmptyState } from '../../ui';
import { CloseDayLink } from '../closure/CloseDayLink';
import { BookingPanel } from '../desk/BookingPanel';
import { PanelDrawer } from '../desk/Panel';
import { useMinSpotWidth } from '../desk/useMinSpotWidth';
import { GuestSearch } from './GuestSearch';
import { Latest } from './Latest';
import { SpotPanel } from './SpotPanel';
import classes from './Today.module.css';

const USUAL_STATES = ['vacant', 'to_arrive', 'arrived', 'season'];
// Paper is narrow too, but printing must not open the drawer.
const ROOM_FOR_PANEL = 'print, (width >= 1000px)';

const stateOf = (spot) => spot.state;

/** A selected spot shows whoever has it now, and a selected booking is followed wherever it moves. */
function resolve(selection, plan, bookingsById) {
  const picked = plan.find(({ id }) => id === selection?.spotId);
  const booking = bookingsById.get(selection?.bookingId) ?? bookingsById.get(picked?.bookingId);
  return {
    booking,
    spot: booking ? plan.find(({ bookingId }) => bookingId === booking.id) : picked,
  };
}

/** An open panel stays where it is, or turning a tablet would lose what its dialog holds. */
function useRoomForPanel(isOpen) {
  const isWide = useMediaQuery(ROOM_FOR_PANEL, undefined, { getInitialValueInEffect: false });
  const [hasRoom, setHasRoom] = useState(isWide);
  if (!isOpen && hasRoom !== isWide) setHasRoom(isWide);
  return hasRoom;
}

/** `selection` is `{ spotId?, bookingId? }`, or null. */
export function DayBoard({ day, selection, onSelect, onSell }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const { role } = useWorkplace();
  const bookingsById = useMemo(
    () => new Map(day.bookings.map((each) => [each.id, each])),
    [day.bookings],
  );
  const { spot, booking } = resolve(selection, day.plan, bookingsById);
  const hasRoom = useRoomForPanel(Boolean(spot ?? booking));
  const minSpotWidth = useMinSpotWidth(day.plan);
  const close = () => onSelect(null);

  function whoHas({ bookingId, subscriberName }) {
    const guest = bookingsById.get(bookingId);
    return guest ? words.name(guest.customerName) : subscriberName;
  }

  const panel = booking ? (
    <BookingPanel orderId={booking.orderId} bookingId={booking.id} onClose={close} />
  ) : (
    spot && <SpotPanel spot={spot} day={day} onSell={onSell} onClose={close} />
  );

  return (
    <Box className={classes.board} mod={{ stacked: !hasRoom }}>
      <GuestSearch day={day} onSelect={onSelect} style={{ gridArea: 'search' }} />
      <div style={{ gridArea: 'plan' }}>
        {day.plan.length === 0 ? (
          <NoLayout />
        ) : (
          <BeachPlan
            spots={day.plan}
            lookOf={stateOf}
            describe={whoHas}
            legend={[...new Set([...USUAL_STATES, ...day.plan.map(stateOf).sort(), 'selected'])]}
            selectedIds={spot && [spot.id]}
            minSpotWidth={minSpotWidth}
            revealedId={spot?.id}
            onSelect={({ id, bookingId }) => onSelect({ spotId: id, bookingId })}
          />
        )}
      </div>
      <Stack gap="lg" style={{ gridArea: 'side' }}>
        {hasRoom && panel && (
          <Card component="section" aria-label={t('desk.panel')}>
            {panel}
          </Card>
        )}
        <Latest day={day} onSelect={onSelect} />
        {runsBeach(role) && day.dayState === 'open' && (
          <CloseDayLink date={day.date} variant="subtle">
            {t('closure.thisDay')}
          </CloseDayLink>
        )}
      </Stack>
      {!hasRoom && <PanelDrawer onClose={close}>{panel}</PanelDrawer>}
    </Box>
  );
}

function NoLayout() {
  const { t } = useTranslation();
  const { id, role } = useWorkplace();
  const action = runsBeach(role) && (
    <Button component={Link} to={`/${id}/layout`}>
      {t('today.noLayout.action')}
    </Button>
  );
  return (
    <Card>
      <EmptyState
        illustration="closed"
        title={t('today.noLayout.title')}
        body={t('today.noLayout.body')}
        action={action}
      />
    </Card>
  );
}
