import { colors, radii, space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Loading, Text, Touchable } from '../../ui';
import { useAskPosition, usePosition } from './usePosition';

/** Gives the reason before the system asks. It goes once the question is answered. */
export function NearestOffer() {
  const { t } = useTranslation();
  const { position, mayAsk } = usePosition();
  const { mutate: ask, isPending } = useAskPosition();
  if (position || !mayAsk) return null;

  return (
    <Touchable
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => ask()}
      style={styles.offer}
    >
      <Icon name="near-me" color="sea" />
      <View style={styles.words}>
        <Text variant="strong" color="sea">
          {t('location.offer')}
        </Text>
        <Text variant="note" color="deep">
          {t('location.promise')}
        </Text>
      </View>
      {isPending ? (
        <Loading size="small" style={styles.busy} />
      ) : (
        <Icon name="chevron-right" color="sea" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.field,
    backgroundColor: colors.seaSoft,
  },
  words: { flex: 1 },
  busy: { flexGrow: 0, padding: 0 },
});
