import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Notice } from '../../ui';

/** Says why nothing can be booked on the plan's day, when that is so. */
export function DayNotice({ plan }) {
  const { t } = useTranslation();
  const date = useFormats().date(plan.date, 'long');
  const isOpen = plan.dayState === 'open';
  if (isOpen && plan.spots.some((spot) => spot.state === 'free')) return null;

  return (
    <Notice
      tone="sun"
      icon={isOpen ? 'umbrella-beach-outline' : 'umbrella-closed-outline'}
      title={t(`establishment.day.${isOpen ? 'full' : plan.dayState}`, { date })}
    >
      {t('establishment.tryAnotherDay')}
    </Notice>
  );
}
