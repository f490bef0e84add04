import 'dayjs/locale/it';
import { createI18n } from '@battigia/app-kit';
import { pickLanguage } from '@battigia/rules';
import { stored } from '../session/stored';

export { useErrorText, useFormats } from '@battigia/app-kit';

// The file `en/staff.json` is read as `t('staff.<key>')`.
const files = import.meta.glob('./*/*.json', { eager: true, import: 'default' });
const texts = {};
for (const [path, content] of Object.entries(files)) {
  const [, language, subject] = /(\w+)\/([\w-]+)\.json$/.exec(path);
  texts[language] = { ...texts[language], [subject]: content };
}

export const i18n = createI18n(
  texts,
  pickLanguage([stored.language.read() ?? '', ...navigator.languages]),
);
document.documentElement.lang = i18n.language;

export function chooseLanguage(language) {
  stored.language.write(language);
  document.documentElement.lang = language;
  i18n.changeLanguage(language);
}
