import {
  formatDate,
  formatDateRange,
  formatDates,
  formatMoney,
  formatPrice,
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
      dates: (dates) => formatDates(dates, language),
    }),
    [language],
  );
}
