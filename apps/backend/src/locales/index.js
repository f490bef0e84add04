import { readFileSync, readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { LANGUAGES } from '@battigia/rules';
import { createInstance } from 'i18next';

function readTexts(language) {
  const folder = new URL(`./${language}/`, import.meta.url);
  const subjects = readdirSync(folder).map((fileName) => [
    basename(fileName, '.json'),
    JSON.parse(readFileSync(new URL(fileName, folder), 'utf8')),
  ]);
  return [language, { translation: Object.fromEntries(subjects) }];
}

const i18n = createInstance();
await i18n.init({
  resources: Object.fromEntries(LANGUAGES.map(readTexts)),
  fallbackLng: 'en',
  // Texts are plain. Whatever turns one into HTML escapes it.
  interpolation: { escapeValue: false },
});

export const translator = (language) => i18n.getFixedT(language);
