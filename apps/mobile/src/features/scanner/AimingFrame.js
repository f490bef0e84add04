import { colors, radii, space } from '@battigia/theme';
import { ActivityIndicator, StyleSheet, View, useWindowDimensions } from 'react-native';

const LARGEST = 240;
const SHARE_OF_HEIGHT = 0.28;

/** A clear window in the dimmed picture, with `children` beneath it. */
export function AimingFrame({ isWorking, children }) {
  const { height } = useWindowDimensions();
  const window = {
    width: Math.min(LARGEST, height * SHARE_OF_HEIGHT),
    boxShadow: `0 0 0 ${height}px ${colors.scrim}`,
  };
  return (
    <View style={styles.stage}>
      <View style={[styles.frame, window, isWorking && styles.working]}>
        {isWorking && <ActivityIndicator aria-hidden size="large" color={colors.white} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.md,
    overflow: 'hidden',
  },
  frame: {
    aspectRatio: 1,
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: radii.sheet,
    borderColor: colors.white,
  },
  working: { borderColor: colors.sun, backgroundColor: colors.scrim },
});
