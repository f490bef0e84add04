export { i18n, useDeviceLanguage } from './i18n';
export { useErrorText } from './useErrorText';
export { useFormats } from './useFormats';
