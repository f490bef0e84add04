import { useTranslation } from 'react-i18next';
import { useErrorText, useFormats } from '../../locales';

/** Sentences for a change of days, for one that failed, and for a day that cannot change. */
export function useDayWords() {
  const { t } = useTranslation();
  const formats = useFormats();
  const errorText = useErrorText();

  const about = (key, dates, named = dates[0]) =>
    t(`calendar.${key}`, { count: dates.length, date: formats.date(named, 'long') });

  const lock = ({ lockReason, isOnSale }) =>
    t(`calendar.locks.${lockReason}`, { context: isOnSale ? 'onSale' : undefined });

  const change = ({ dates, released }) => about(released ? 'released' : 'takenBack', dates);

  const unsure = (dates) => about('unsure', dates);

  const failure = (error, { dates }) =>
    error.details.lockReason
      ? `${about('refused', dates, error.details.date)} ${lock(error.details)}`
      : `${unsure(dates)} ${errorText(error)}`;

  return { change, failure, lock, unsure };
}
