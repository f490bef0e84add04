import { space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, ModestText, Text } from '../../ui';

const named = (spots) => ({
  count: spots.length,
  labels: spots.map((spot) => spot.label).join(', '),
});

function hintFor(plan, againIds) {
  const former = plan?.spots.filter((spot) => againIds.includes(spot.id)) ?? [];
  const free = former.filter((spot) => spot.state === 'free');
  if (free.length > 0) return ['establishment.again.free', named(free)];
  if (plan?.spots.every((spot) => spot.state !== 'free')) return ['establishment.nothingFree'];
  return former.length > 0 ? ['establishment.again.gone', named(former)] : ['establishment.hint'];
}

/** Says what to tap, and how the spots of an earlier booking stand on this day. */
export function PlanHint({ plan, againIds }) {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" style={styles.hint}>
      <Icon name="gesture-tap" color="sea" />
      <ModestText>
        <Text variant="note" color="mute" style={styles.words}>
          {t(...hintFor(plan, againIds))}
        </Text>
      </ModestText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  words: { flexShrink: 1 },
});
