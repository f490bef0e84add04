import { colors } from '@battigia/theme';
import { Text as PaperText } from 'react-native-paper';
import { textStyles } from './theme';

export function Text({ variant = 'body', color = 'ink', align, style, ...props }) {
  const look = [textStyles[variant], { color: colors[color] }, align && { textAlign: align }];
  return <PaperText {...props} style={[look, style]} />;
}
