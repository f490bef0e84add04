import { formatShortCode } from '@battigia/rules';
import { colors, space } from '@battigia/theme';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { BrightScreen } from '../platform/BrightScreen';
import { Text } from './Text';

const QR_SIZE = 208;

/** A QR code over its short code, set in `variant`. The screen is bright while it shows. */
export function ScanCode({ code: { qr, shortCode }, label, variant = 'large' }) {
  const isFocused = useIsFocused();
  return (
    <View style={styles.code}>
      {isFocused && <BrightScreen />}
      <View accessible role="img" aria-label={label}>
        <QRCode value={qr} size={QR_SIZE} color={colors.deep} />
      </View>
      <Text selectable variant={variant} align="center" style={styles.shortCode}>
        {formatShortCode(shortCode)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignItems: 'center', gap: space.lg },
  shortCode: { letterSpacing: 3 },
});
