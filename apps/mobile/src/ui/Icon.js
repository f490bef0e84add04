import { colors } from '@battigia/theme';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export function Icon({ name, size = 22, color = 'ink', style }) {
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
