import { useDeskWords, useSaleChange } from '@battigia/app-kit';
import { stayOf } from '@battigia/rules';
import { Button, Group, Paper, Stack, Text } from '@mantine/core';
import { mdiCheckCircle } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui';
import { CancelDialog } from './CancelDialog';
import { MoveDialog } from './MoveDialog';
import { DeskProblem } from './parts';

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
        <Button
          variant="main"
          size="lg"
          autoFocus={arrivals.isSuccess}
          {...marking([booking], true)}
        >
          {t('desk.arrival.checkIn', { spot: booking.spotLabel })}
        </Button>
      ) : (
        <Group bg="okSoft" c="ok" bdrs="xl" gap="sm" wrap="nowrap" p="xs" pl="lg">
          <Icon path={mdiCheckCircle} />
          <Text role="status" fw={700} mr="auto">
            {t('desk.arrival.done', { time: words.time(booking.checkedInAt) })}
          </Text>
          <Button
            variant="subtle"
            radius="xl"
            autoFocus={arrivals.isSuccess}
            aria-label={t('desk.arrival.undoLabel')}
            {...marking([booking], false)}
          >
            {t('desk.arrival.undo')}
          </Button>
        </Group>
      )}
      {companions.length > 0 && (
        <Button variant="main" size="lg" {...marking(companions, true)}>
          {t('desk.arrival.companions', { spots: stayOf(companions).spotLabels.join(', ') })}
        </Button>
      )}
    </>
  );
}

export function PaymentDue({ sale }) {
  const { t } = useTranslation();
  const { money } = useDeskWords();
  const payment = useSaleChange(sale.id, 'takePayment');
  return (
    <Paper component={Stack} bg="sunSoft" p="md" gap="sm" display="flex">
      <Text size="lg" fw={700} c="sunInk">
        {t('desk.due.title', { amount: money(sale.dueCents) })}
      </Text>
      <DeskProblem error={payment.error} />
      <Group grow gap="sm">
        {['cash', 'card'].map((paidWith) => (
          <Button
            key={paidWith}
            variant="outline"
            disabled={payment.isPending}
            loading={payment.isPending && payment.variables.paidWith === paidWith}
            onClick={() => payment.mutate({ paidWith })}
          >
            {t(`desk.due.${paidWith}`)}
          </Button>
        ))}
      </Group>
    </Paper>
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
