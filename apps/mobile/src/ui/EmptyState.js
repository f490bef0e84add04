import { illustrationSvg, space } from '@battigia/theme';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Button } from './Button';
import { Text } from './Text';

const SHORT_SCREEN = 660;

/** `action` is the way on: `{ label, onPress, icon?, loading? }`. `cramped` is for under a tall header. */
export function EmptyState({ illustration, title, body, action, cramped, children }) {
  const { label, ...button } = action ?? {};
  // On a short screen the picture gives way, so that the button stays in view.
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  return (
    <View style={styles.state}>
      {!(isShort && cramped) && (
        <View aria-hidden>
          <SvgXml xml={illustrationSvg(illustration)} width={200} height={isShort ? 84 : 150} />
        </View>
      )}
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </Text>
      {body && (
        <Text color="mute" align="center" style={styles.body}>
          {body}
        </Text>
      )}
      {action && (
        <Button {...button} style={styles.action}>
          {label}
        </Button>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
  },
  body: { width: '100%', maxWidth: 288 },
  action: { marginTop: space.md, paddingHorizontal: space.xl },
});
