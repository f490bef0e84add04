import { useDeskWords } from '@battigia/app-kit';
import { SECOND, stayOf } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { OfflineHint, useIsOnline } from '../../connection';
import { Button } from '../../ui';
import { PaymentDue } from '../desk-booking/PaymentDue';
import { DeskProblem } from '../desk/DeskProblem';
import { Verdict } from '../scanner/Verdict';

// A green screen left standing would seem to let the next guest in.
const SHOWN_FOR = 5 * SECOND;
const WITH_COMPANIONS = 20 * SECOND;

const spotsOf = (bookings) => stayOf(bookings).spotLabels.join(', ');

export function Admitted({ flow }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const isOnline = useIsOnline();
  const { change, guest } = flow;
  const { orderId, dueCents, companions } = guest;
  const party = { figure: spotsOf(guest.bookings), subject: words.name(guest.customerName) };

  if (!guest.arrived) {
    return (
      <Verdict
        {...party}
        tone="elsewhere"
        icon="undo-variant"
        title={t('checkIn.undone')}
        closesAfter={SHOWN_FOR}
        onNext={flow.next}
      />
    );
  }

  const isDue = dueCents > 0;
  const hasCompanions = companions.length > 0;
  const needsStaff = isDue || change.isPending || change.isError;
  const marking = (arrived) => ({
    disabled: !isOnline || change.isPending,
    loading: change.isPending && change.variables.arrived === arrived,
  });

  return (
    <Verdict
      {...party}
      tone="yes"
      icon="check-circle"
      title={t('checkIn.admitted')}
      spoken={isDue && t('desk.due.title', { amount: words.money(dueCents) })}
      closesAfter={!needsStaff && (hasCompanions ? WITH_COMPANIONS : SHOWN_FOR)}
      isBusy={change.isPending}
      onNext={flow.next}
    >
      {isDue && <PaymentDue sale={{ id: orderId, dueCents }} onPaid={flow.notePayment} />}
      <DeskProblem error={change.error} />
      <OfflineHint color="white" />
      {hasCompanions && (
        <Button {...marking(true)} kind="main" icon="account-group" onPress={flow.admitCompanions}>
          {t('desk.arrival.companions', { spots: spotsOf(companions) })}
        </Button>
      )}
      <Button {...marking(false)} kind="onDark" icon="undo-variant" onPress={flow.undo}>
        {t('desk.arrival.undoLabel')}
      </Button>
    </Verdict>
  );
}
