import { capitalise, dateAt, formatTime, stayOf, yearOf } from '@battigia/rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../texts/error-text.js';
import { useFormats } from '../texts/formats.js';
import { useWorkplace } from './workplace.js';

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
      shortDay: (date) =>
        capitalise(formats.date(date, yearOf(date) === yearOf(today) ? 'short' : 'dayMonthYear')),
      time,
      name: (name) => name ?? t('desk.deletedAccount'),
      stay(bookings) {
        const { spotLabels, dates } = stayOf(bookings);
        return `${spotLabels.join(', ')} · ${formats.dates(dates)}`;
      },
      historyEntry: (action, { spotLabels = [], dates = [], amountCents = 0, ...details }) =>
        t(`desk.history.${action}`, {
          context: details.paidWith,
          spots: spotLabels.join(', '),
          dates: formats.dates(dates),
          amount: formats.money(amountCents),
          to: details.toSpotLabel,
        }),
      moment(instant) {
        const date = dateAt(instant, timeZone);
        return date === today
          ? time(instant)
          : `${formats.date(date, 'dayMonth')}, ${time(instant)}`;
      },
    };
  }, [t, formats, timeZone, today]);
}

/** Why a change failed, in words meant for staff where a traveller's would not fit. */
export function useDeskErrorText() {
  const { t } = useTranslation();
  const formats = useFormats();
  const errorText = useErrorText();
  return (error) => {
    const { reason, spotLabel, date } = error.details;
    return t(`desk.errors.${error.code}`, {
      context: reason,
      spot: spotLabel,
      date: date && formats.date(date, 'dayLongMonth'),
      defaultValue: errorText(error),
    });
  };
}
