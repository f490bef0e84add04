import { amenitySvg, colors } from '@battigia/theme';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

export function AmenityIcon({ name, color = 'sea' }) {
  return (
    <View aria-hidden>
      <SvgXml xml={amenitySvg(name, colors[color])} width={20} height={20} />
    </View>
  );
}
