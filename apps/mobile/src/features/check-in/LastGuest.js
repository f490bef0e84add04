import { useDeskWords } from '@battigia/app-kit';
import { stayOf } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../connection';
import { Button } from '../../ui';
import { Reminder } from '../scanner/Reminder';

/** Keeps Undo at hand after the result has closed by itself. */
export function LastGuest({ flow: { guest, isBusy, undo } }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const isOnline = useIsOnline();
  return (
    <Reminder
      icon="check-circle"
      color="ok"
      title={words.name(guest.customerName)}
      note={t('checkIn.last', { spots: stayOf(guest.bookings).spotLabels.join(', ') })}
    >
      <Button
        kind="text"
        aria-label={t('desk.arrival.undoLabel')}
        disabled={!isOnline || isBusy}
        onPress={undo}
      >
        {t('desk.arrival.undo')}
      </Button>
    </Reminder>
  );
}
