import { space } from '@battigia/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToast } from '../../ui';
import { BeachPlan } from '../plan/BeachPlan';
import { PlanPage } from '../plan/PlanPage';
import { PlanQueryView } from '../plan/PlanQueryView';

/** The `plan` of `useFreeSpots`, under `children`. Only a free spot can be picked. */
export function SpotPicker({ plan, chosenIds, focusId, onPick, children }) {
  const { t } = useTranslation();
  const toast = useToast();
  const legend = { free: t('plan.free'), taken: t('plan.taken'), selected: t('desk.chosen') };

  function pick(spot) {
    if (spot.state === 'free' || chosenIds.includes(spot.id)) onPick(spot);
    else toast(t('desk.notFree', { spot: spot.label }));
  }

  return (
    <PlanPage header={<View style={styles.header}>{children}</View>}>
      <View aria-busy={plan.isPlaceholderData} style={plan.isPlaceholderData && styles.stale}>
        <PlanQueryView query={plan}>
          {({ spots }) => (
            <BeachPlan
              showPrices
              spots={spots}
              lookOf={(spot) => (chosenIds.includes(spot.id) ? 'selected' : spot.state)}
              legend={legend}
              focusId={focusId}
              onPress={pick}
            />
          )}
        </PlanQueryView>
      </View>
    </PlanPage>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  stale: { opacity: 0.5, pointerEvents: 'none' },
});
