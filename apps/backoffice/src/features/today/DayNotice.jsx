import { useDeskWords } from '@battigia/app-kit';
import { clampDate, runsBeach } from '@battigia/rules';
import { Button, Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useIsOnline, useWorkplace } from '../../session';
import { Notice } from '../../ui';
import { CloseDayLink } from '../closure/CloseDayLink';

/** Says so when nothing is on sale because the day is closed or out of season. */
export function DayNotice({ day: { date, dayState }, onChooseDate }) {
  const { t } = useTranslation();
  const words = useDeskWords();
  const { role, seasonStart, seasonEnd } = useWorkplace();
  if (dayState !== 'closed' && dayState !== 'out_of_season') return null;

  const nearest = clampDate(date, seasonStart, seasonEnd);
  const season = {
    from: words.date(seasonStart, 'dayMonth'),
    to: words.date(seasonEnd, 'dayMonthYear'),
  };
  const action =
    dayState === 'closed' ? (
      <CloseDayLink date={date}>{t('closure.manage')}</CloseDayLink>
    ) : (
      <Button variant="default" onClick={() => onChooseDate(nearest)}>
        {t(date < seasonStart ? 'today.toFirstDay' : 'today.toLastDay')}
      </Button>
    );

  return (
    <Notice tone="sun" mb="lg">
      <Group justify="space-between">
        <div>
          <b>{t(`manage.empty.${dayState}.title`)}</b>
          <br />
          {dayState === 'closed' ? t('manage.empty.closed.body') : t('today.season', season)}
        </div>
        {runsBeach(role) && action}
      </Group>
    </Notice>
  );
}

/** The day failed to refresh. Without a connection, the frame has said so already. */
export function StaleNotice({ updatedAt }) {
  const { t } = useTranslation();
  const { time } = useDeskWords();
  return (
    useIsOnline() && (
      <Notice tone="sun" mb="lg" title={t('today.stale', { time: time(updatedAt) })} />
    )
  );
}
