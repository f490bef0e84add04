import { colors } from '@battigia/theme';
import { createContext, use } from 'react';
import { Text as PaperText } from 'react-native-paper';
import { atFontScale } from '../platform/textSize';
import { textStyles } from './theme';

// Headings are large already, so they grow less than body text, much as on Android.
const HEADINGS_GROW_BY = 12;

const growthLimit = ({ fontSize }) =>
  fontSize > textStyles.body.fontSize ? 1 + HEADINGS_GROW_BY / fontSize : undefined;

const MODEST_GROWTH = 1.3;
const GrowthLimit = createContext(null);

/** For bars and pins that cannot be scrolled away: their text grows less, to leave room for the rest. */
export function ModestText({ children }) {
  return <GrowthLimit value={MODEST_GROWTH}>{children}</GrowthLimit>;
}

export function Text({
  variant = 'body',
  color = 'ink',
  align,
  maxFontSizeMultiplier,
  style,
  ...props
}) {
  const limit = maxFontSizeMultiplier ?? use(GrowthLimit) ?? growthLimit(textStyles[variant]);
  const look = [textStyles[variant], { color: colors[color] }, align && { textAlign: align }];
  return (
    <PaperText {...props} maxFontSizeMultiplier={limit} style={atFontScale([look, style], limit)} />
  );
}
