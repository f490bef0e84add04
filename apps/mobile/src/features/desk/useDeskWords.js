import { capitalise, dateAt, formatTime } from '@battigia/rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { useWorkplace } from './Workplace';

/** The app's formats, and those of the desk: people's names, and times by the beach's clock. */
export function useDeskWords() {
  const { t } = useTranslation();
  const formats = useFormats();
  const { timeZone, today } = useWorkplace();

  return useMemo(() => {
    const time = (instant) => formatTime(instant, timeZone);
    const day = (date) =>
      date === today
        ? t('desk.today', { date: formats.date(date, 'dayLongMonth') })
        : capitalise(formats.date(date, 'long'));
    return {
      ...formats,
      day,
      days: (dates) => (dates.length === 1 ? day(dates[0]) : formats.dates(dates)),
      time,
      name: (name) => name ?? t('desk.deletedAccount'),
      moment(instant) {
        const date = dateAt(instant, timeZone);
        return date === today
          ? time(instant)
          : `${formats.date(date, 'dayMonth')}, ${time(instant)}`;
      },
    };
  }, [t, formats, timeZone, today]);
}
