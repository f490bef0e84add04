import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import deskEn from '../desk/en.json';
import deskIt from '../desk/it.json';
import en from './en.json';
import it from './it.json';

/** The shared texts, with an app's own (`{ en, it }`, each by subject) merged into them. */
export function createI18n(ownTexts, language) {
  const i18n = createInstance();
  i18n.use(initReactI18next).init({
    resources: {
      en: { translation: { ...en, ...deskEn } },
      it: { translation: { ...it, ...deskIt } },
    },
    lng: language,
    fallbackLng: 'en',
    // React draws text as text, so there is nothing to escape.
    interpolation: { escapeValue: false },
  });
  for (const [each, texts] of Object.entries(ownTexts)) {
    i18n.addResourceBundle(each, 'translation', texts, true, true);
  }
  return i18n;
}
