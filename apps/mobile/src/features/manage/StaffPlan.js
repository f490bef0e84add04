import { useStaffPlan } from '@battigia/app-kit';
import { sizes, space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BeachPlan } from '../plan/BeachPlan';
import { PlanPage } from '../plan/PlanPage';
import { PlanQueryView } from '../plan/PlanQueryView';
import { SpotSheet } from './SpotSheet';
import { useJustChanged } from './useJustChanged';

const STATES = ['vacant', 'paying', 'to_arrive', 'arrived', 'season', 'released', 'blocked'];

const stateOf = (spot) => spot.state;

export function StaffPlan({ date, day, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = useStaffPlan(date);
  const justChanged = useJustChanged(plan.data?.spots, stateOf);
  const [openId, setOpenId] = useState(null);
  const openSpot = plan.data?.spots.find((spot) => spot.id === openId);
  const legend = Object.fromEntries(STATES.map((state) => [state, t(`manage.states.${state}`)]));

  function open({ id, orderId, bookingId, state }) {
    if (state === 'to_arrive' || state === 'arrived') navigation.setParams({ orderId, bookingId });
    else setOpenId(id);
  }

  return (
    <>
      <PlanPage header={header}>
        <PlanQueryView query={plan}>
          {({ spots }) => (
            <BeachPlan
              showPrices
              spots={spots}
              lookOf={stateOf}
              legend={legend}
              glowingIds={justChanged}
              onPress={open}
            />
          )}
        </PlanQueryView>
        <View style={styles.roomForButtons} />
      </PlanPage>
      {openSpot && (
        <SpotSheet
          spot={openSpot}
          date={date}
          dayState={day.data?.dayState}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  roomForButtons: { height: sizes.button + space.sm },
});
