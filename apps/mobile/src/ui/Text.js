import { colors } from '@battigia/theme';
import { Text as PaperText } from 'react-native-paper';
import { atFontScale } from '../platform/textSize';
import { textStyles } from './theme';

// Headings are large already, so they grow less than body text, much as on Android.
const HEADINGS_GROW_BY = 12;

const growthLimit = ({ fontSize }) =>
  fontSize > textStyles.body.fontSize ? 1 + HEADINGS_GROW_BY / fontSize : undefined;

export function Text({
  variant = 'body',
  color = 'ink',
  align,
  maxFontSizeMultiplier: limit = growthLimit(textStyles[variant]),
  style,
  ...props
}) {
  const look = [textStyles[variant], { color: colors[color] }, align && { textAlign: align }];
  return (
    <PaperText {...props} maxFontSizeMultiplier={limit} style={atFontScale([look, style], limit)} />
  );
}
