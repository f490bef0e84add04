import { createI18n } from '@battigia/app-kit';
import { pickLanguage } from '@battigia/rules';
import { getLocales } from 'expo-localization';
import * as en from './en';
import * as it from './it';

export const languageOf = (locales) => pickLanguage(locales.map((locale) => locale.languageTag));

export const i18n = createI18n({ en: { ...en }, it: { ...it } }, languageOf(getLocales()));
