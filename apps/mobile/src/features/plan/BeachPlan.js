import { rowsWithin, spotCentre } from '@battigia/rules';
import { colors, space } from '@battigia/theme';
import { use, useEffect, useEffectEvent } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../../ui';
import { Legend } from './Legend';
import { PlanViewport } from './PlanPage';
import { PlanSpots } from './PlanSpots';
import { RowLabels } from './RowLabels';
import { Sea } from './Sea';
import { usePlanLayout } from './usePlanLayout';
import { useSidewaysScroll } from './useSidewaysScroll';
import { Walkways } from './Walkways';

// Under more rows than this nobody would find the legend, so it goes on top.
const DEEP_BEACH_ROWS = 10;

/**
 * A beach seen from above, inside a PlanPage. `lookOf(spot)` names each umbrella's drawing,
 * `legend` gives the words for those looks, `focusId` is a spot to bring into view, and the set
 * `glowingIds` holds those that have just changed.
 */
export function BeachPlan({ spots, lookOf, legend, showPrices, focusId, glowingIds, onPress }) {
  const page = use(PlanViewport);
  const plan = usePlanLayout(spots, showPrices);
  const { scrollProps, ...across } = useSidewaysScroll(plan.width);
  const area = { left: across.left, right: across.right, top: page.top, bottom: page.bottom };
  const rows = rowsWithin(plan, area);
  const isDeep = plan.rows.length > DEEP_BEACH_ROWS;

  const isMeasured = page.isMeasured && across.isMeasured;
  const reveal = useEffectEvent((spotId) => {
    const centre = spotCentre(plan, spotId);
    if (!centre) return;
    across.centreOn(centre.x);
    page.centreOn(centre.y);
  });
  useEffect(() => {
    if (isMeasured && focusId) reveal(focusId);
  }, [isMeasured, focusId]);

  return (
    <Card>
      {isDeep && <Legend legend={legend} />}
      <Sea onLeft={across.pageLeft} onRight={across.pageRight} />
      <View style={styles.sand}>
        <RowLabels rows={rows} width={plan.sideWidth} showPrices={showPrices} />
        <ScrollView horizontal {...scrollProps} contentContainerStyle={styles.scrolled}>
          <View style={{ width: plan.width, height: plan.height }}>
            <Walkways plan={plan} area={area} />
            <PlanSpots
              rows={rows}
              lookOf={lookOf}
              legend={legend}
              showPrices={showPrices}
              glowingIds={glowingIds}
              onPress={onPress}
            />
          </View>
        </ScrollView>
      </View>
      {!isDeep && <Legend legend={legend} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  sand: { flexDirection: 'row', backgroundColor: colors.sand },
  scrolled: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingRight: space.sm,
    paddingBottom: space.sm,
  },
});
