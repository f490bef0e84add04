import { pickLanguage } from '@battigia/rules';
import { getLocales, useLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useEffect } from 'react';
import { initReactI18next } from 'react-i18next';
import { describePage } from '../platform/page';
import * as en from './en';
import * as it from './it';

const languageOf = (locales) => pickLanguage(locales.map((locale) => locale.languageTag));

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: { ...en } }, it: { translation: { ...it } } },
  lng: languageOf(getLocales()),
  fallbackLng: 'en',
  // React draws text as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});

/** Follows the device when its language changes while the app is open. */
export function useDeviceLanguage() {
  const language = languageOf(useLocales());
  useEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
    describePage({ language });
  }, [language]);
}
