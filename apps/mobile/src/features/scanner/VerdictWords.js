import { colors, sizes, space } from '@battigia/theme';
import { ActivityIndicator, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Icon, Text } from '../../ui';

// Of the font's size, for its widest capitals and digits.
const GLYPH_WIDTH = 0.72;
const SMALLEST_FIGURE = 30;
const LARGEST_FIGURE = 112;
const SHARE_OF_HEIGHT = 0.115;
const SHORT_SCREEN = 700;

/** The `figure`, a spot or an amount, is set as large as the screen allows. No `icon` means wait. */
export function VerdictWords({ icon, title, figure, subject, detail, ink }) {
  const { width, height } = useWindowDimensions();
  const largest = Math.min(LARGEST_FIGURE, height * SHARE_OF_HEIGHT);
  const room = Math.min(width, sizes.column) - 2 * space.lg;
  const fitted = (text) => {
    const fontSize = Math.max(SMALLEST_FIGURE, Math.min(largest, room / text.length / GLYPH_WIDTH));
    return { fontSize, lineHeight: 1.15 * fontSize };
  };
  const look = { color: ink, align: 'center' };

  return (
    <View accessible role="alert" style={styles.words}>
      {icon ? (
        <Icon name={icon} size={largest} color={ink} style={styles.icon} />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={colors[ink]} style={styles.spinner} />
      )}
      <Text {...look} role="heading" variant={figure || height < SHORT_SCREEN ? 'title' : 'figure'}>
        {title}
      </Text>
      {figure && (
        <Text {...look} variant="figure" maxFontSizeMultiplier={1} style={fitted(figure)}>
          {figure}
        </Text>
      )}
      {subject && (
        <Text {...look} variant="large">
          {subject}
        </Text>
      )}
      {detail && (
        <Text {...look} style={styles.detail}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, justifyContent: 'center', gap: space.xs, paddingBottom: space.sm },
  icon: { alignSelf: 'center', marginBottom: space.xs },
  spinner: { margin: space.lg },
  detail: { marginTop: space.sm, paddingHorizontal: space.sm, fontSize: 18, lineHeight: 26 },
});
