export { useErrorText, useFormats } from '@battigia/app-kit';
export { i18n, useDeviceLanguage } from './i18n';
