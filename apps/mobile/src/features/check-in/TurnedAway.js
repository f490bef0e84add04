import { useDeskWords, useWorkplace } from '@battigia/app-kit';
import { yearOf } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui';
import { ScanProblem } from '../scanner/ScanProblem';
import { Verdict } from '../scanner/Verdict';

const LOOKS = {
  credit_code: { tone: 'elsewhere', icon: 'wallet' },
  booking_cancelled: { tone: 'no', icon: 'cancel' },
  not_paid: { tone: 'no', icon: 'credit-card-off' },
  wrong_day: { tone: 'wait', icon: 'calendar-alert' },
  already_checked_in: { tone: 'wait', icon: 'account-clock' },
};

export function TurnedAway({ error, onRedeem, onNext }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const { today } = useWorkplace();
  const { code, details } = error;
  if (!LOOKS[code]) return <ScanProblem error={error} onNext={onNext} />;

  const { spotLabel, date, checkedInAt } = details;
  const facts = {
    spot: spotLabel,
    date: date && words.date(date, yearOf(date) === yearOf(today) ? 'long' : 'full'),
    time: checkedInAt && words.time(checkedInAt),
    context: date < today ? 'past' : undefined,
  };
  return (
    <Verdict
      {...LOOKS[code]}
      title={t(`checkIn.${code}.title`)}
      figure={code === 'already_checked_in' && facts.time}
      subject={spotLabel && t([`checkIn.${code}.subject`, 'desk.spot'], facts)}
      detail={t(`checkIn.${code}.detail`, facts)}
      onNext={onNext}
    >
      {code === 'credit_code' && (
        <Button kind="main" onPress={onRedeem}>
          {t('checkIn.redeemInstead')}
        </Button>
      )}
    </Verdict>
  );
}
