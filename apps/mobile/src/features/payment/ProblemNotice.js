import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useErrorText, useFormats } from '../../locales';
import { Notice } from '../../ui';
import { OwnDayNotice } from '../calendar/OwnDayNotice';

// Nothing went wrong in these cases, and paying again is all it takes.
const GENTLE_ICONS = { hold_expired: 'timer-sand-complete', price_changed: 'tag-outline' };

/** Why a hold or a payment did not go through. */
export function ProblemNotice({ problem }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const errorText = useErrorText();
  const navigation = useNavigation();

  const { spotLabel, date, totalCents, ownOrderId, reason } = problem.details;
  const words = {
    label: spotLabel,
    date: date && formats.date(date, 'long'),
    total: totalCents && formats.money(totalCents),
  };

  if (reason === 'own_day') return <OwnDayNotice {...problem.details} />;

  if (ownOrderId) {
    const open = () => navigation.navigate('BookingDetail', { orderId: ownOrderId });
    return (
      <Notice
        icon="ticket-confirmation-outline"
        title={t('payment.ownSpot.title', words)}
        action={{ label: t('payment.ownSpot.action'), onPress: open }}
      />
    );
  }

  const gentleIcon = GENTLE_ICONS[problem.code];
  return (
    <Notice
      tone={gentleIcon ? 'sun' : 'danger'}
      icon={gentleIcon ?? 'alert-circle-outline'}
      title={t([`payment.problems.${problem.code}`, 'payment.problems.other'], { context: reason })}
    >
      {errorText(problem, words)}
    </Notice>
  );
}
