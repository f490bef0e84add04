import { colors, typeScale } from '@battigia/theme';
import { DefaultTheme, configureFonts } from 'react-native-paper';
import { interFamily, interFiles } from '../platform/inter';
import { iconFiles } from './Icon';

export const fontFiles = { ...interFiles, ...iconFiles };

// Inter is drawn for small sizes and wants to be set tighter as it grows.
const tracking = (size) => (size >= typeScale.large.size ? -0.02 * size : 0);

export const textStyles = Object.fromEntries(
  Object.entries(typeScale).map(([variant, { size, lineHeight, weight }]) => [
    variant,
    { fontFamily: interFamily(weight), fontSize: size, lineHeight, letterSpacing: tracking(size) },
  ]),
);

/** The pale ground and the readable ink of each tone, as keys of `colors`. */
export const tones = {
  ok: { ground: 'okSoft', ink: 'ok' },
  sun: { ground: 'sunSoft', ink: 'sunInk' },
  sea: { ground: 'seaSoft', ink: 'sea' },
  danger: { ground: 'dangerSoft', ink: 'danger' },
  mute: { ground: 'muteSoft', ink: 'mute' },
};

export const paperTheme = {
  ...DefaultTheme,
  fonts: configureFonts({ config: { fontFamily: textStyles.body.fontFamily, fontWeight: '400' } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.sea,
    primaryContainer: colors.seaSoft,
    onPrimaryContainer: colors.deep,
    secondary: colors.sun,
    onSecondary: colors.deep,
    secondaryContainer: colors.seaSoft,
    onSecondaryContainer: colors.sea,
    error: colors.danger,
    errorContainer: colors.dangerSoft,
    background: colors.bg,
    onBackground: colors.ink,
    surface: colors.white,
    onSurface: colors.ink,
    surfaceVariant: colors.muteSoft,
    onSurfaceVariant: colors.mute,
    inverseSurface: colors.ink,
    inverseOnSurface: colors.white,
    inversePrimary: colors.sunOnDark,
    outline: colors.outline,
    outlineVariant: colors.line,
    backdrop: colors.scrim,
    elevation: { ...DefaultTheme.colors.elevation, level2: colors.white, level3: colors.white },
  },
};
