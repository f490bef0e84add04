import { cssVariables } from '@battigia/theme';

/** The theme's tokens as CSS declarations. */
export const THEME_VARIABLES = Object.entries(cssVariables())
  .map(([name, value]) => `${name}: ${value}`)
  .join('; ');
