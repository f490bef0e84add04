import {
  dateAt,
  formatDate,
  formatDateRange,
  formatDates,
  formatMoney,
  formatPrice,
  formatTime,
} from '@battigia/rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export function useFormats() {
  const { language } = useTranslation().i18n;
  return useMemo(
    () => ({
      money: (cents) => formatMoney(cents, language),
      price: (cents) => formatPrice(cents, language),
      date: (date, style) => formatDate(date, language, style),
      dateRange: (first, last) => formatDateRange(first, last, language),
      season: ({ seasonStart, seasonEnd }) => formatDateRange(seasonStart, seasonEnd, language),
      moment: (instant, timeZone) =>
        `${formatDate(dateAt(instant, timeZone), language, 'dayMonth')}, ${formatTime(instant, timeZone)}`,
      percent: (share) => share.toLocaleString(language, { style: 'percent' }),
      dates: (dates) => formatDates(dates, language),
    }),
    [language],
  );
}
