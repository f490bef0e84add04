import { LANGUAGES } from '@battigia/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocales } from 'expo-localization';
import { createContext, use, useEffect, useState } from 'react';
import { describePage } from '../platform/page';
import { i18n, languageOf } from './i18n';

const KEY = 'battigia.language';

const LanguageContext = createContext(null);

const ignore = () => null;

/** `{ choice, choose, deviceLanguage }`, where a choice is a language or `device`. */
export const useLanguageChoice = () => use(LanguageContext);

/** The choice belongs to the device and not to an account, so it holds on Sign in too. */
export function LanguageProvider({ children }) {
  const [choice, setChoice] = useState(null);
  const deviceLanguage = languageOf(useLocales());
  const language = LANGUAGES.includes(choice) ? choice : deviceLanguage;

  useEffect(() => {
    AsyncStorage.getItem(KEY)
      .catch(ignore)
      .then((stored) => setChoice(stored ?? 'device'));
  }, []);

  useEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
    describePage({ language });
  }, [language]);

  // Where the choice cannot be stored, it still lasts until the app is closed.
  function choose(next) {
    setChoice(next);
    AsyncStorage.setItem(KEY, next).catch(ignore);
  }

  if (choice === null) return null;
  return <LanguageContext value={{ choice, choose, deviceLanguage }}>{children}</LanguageContext>;
}
