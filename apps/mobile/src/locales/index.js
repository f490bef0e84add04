export { useErrorText, useFormats } from '@battigia/app-kit';
export { i18n } from './i18n';
export { LanguageProvider, useLanguageChoice } from './LanguageProvider';
