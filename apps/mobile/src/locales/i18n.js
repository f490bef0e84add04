import { createI18n } from '@battigia/app-kit';
import { pickLanguage } from '@battigia/rules';
import { getLocales, useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { describePage } from '../platform/page';
import * as en from './en';
import * as it from './it';

const languageOf = (locales) => pickLanguage(locales.map((locale) => locale.languageTag));

export const i18n = createI18n({ en: { ...en }, it: { ...it } }, languageOf(getLocales()));

/** Follows the device when its language changes while the app is open. */
export function useDeviceLanguage() {
  const language = languageOf(useLocales());
  useEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
    describePage({ language });
  }, [language]);
}
