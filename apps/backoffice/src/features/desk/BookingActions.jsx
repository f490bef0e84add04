import { useDeskWords, useSaleChange } from '@battigia/app-kit';
import { stayOf } from '@battigia/rules';
import { Button, Group, Text } from '@mantine/core';
import { mdiCheckCircle } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, SendButton } from '../../ui';
import { CancelDialog } from './CancelDialog';
import { DeskProblem } from './DeskProblem';
import { MoveDialog } from './MoveDialog';

/** Checks a guest in, then the rest of their party, and undoes it. */
export function Arrival({ booking, canCheckIn, companions }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const arrivals = useSaleChange(booking.orderId, 'markArrivals');
  const marking = (bookings, arrived) => ({
    loading: arrivals.isPending && arrivals.variables.arrived === arrived,
    // The second half of a double click would land on Undo.
    onClick: ({ detail: clicks }) =>
      clicks < 2 && arrivals.mutate({ bookingIds: bookings.map(({ id }) => id), arrived }),
  });

  return (
    <>
      <DeskProblem error={arrivals.error} />
      {canCheckIn ? (
        <SendButton
          variant="main"
          size="lg"
          autoFocus={arrivals.isSuccess}
          {...marking([booking], true)}
        >
          {t('desk.arrival.checkIn', { spot: booking.spotLabel })}
        </SendButton>
      ) : (
        <Group bg="okSoft" c="ok" bdrs="xl" gap="sm" wrap="nowrap" p="xs" pl="lg">
          <Icon path={mdiCheckCircle} />
          <Text role="status" fw={700} mr="auto">
            {t('desk.arrival.done', { time: words.time(booking.checkedInAt) })}
          </Text>
          <SendButton
            variant="subtle"
            radius="xl"
            autoFocus={arrivals.isSuccess}
            aria-label={t('desk.arrival.undoLabel')}
            {...marking([booking], false)}
          >
            {t('desk.arrival.undo')}
          </SendButton>
        </Group>
      )}
      {companions.length > 0 && (
        <SendButton variant="main" size="lg" {...marking(companions, true)}>
          {t('desk.arrival.companions', { spots: stayOf(companions).spotLabels.join(', ') })}
        </SendButton>
      )}
    </>
  );
}

export function Changes({ sale, booking, canMove }) {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState(null);
  const subject = { sale, booking, onClose: () => setDialog(null) };
  return (
    <Group gap="sm">
      {canMove && (
        <Button variant="outline" flex="auto" onClick={() => setDialog('move')}>
          {t('desk.move.open')}
        </Button>
      )}
      <Button variant="outline" flex="auto" onClick={() => setDialog('cancel')}>
        {t('desk.cancel.action', { context: sale.paidWith })}
      </Button>
      {dialog === 'move' && <MoveDialog {...subject} />}
      {dialog === 'cancel' && <CancelDialog {...subject} />}
    </Group>
  );
}
