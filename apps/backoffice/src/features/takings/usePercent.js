import { useTranslation } from 'react-i18next';

/** Gives `71%` for 0.71. */
export function usePercent() {
  const { language } = useTranslation().i18n;
  return (share) => share.toLocaleString(language, { style: 'percent' });
}
