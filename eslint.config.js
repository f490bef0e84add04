export { default } from '@battigia/eslint-config';
