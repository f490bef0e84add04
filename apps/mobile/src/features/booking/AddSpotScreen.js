import { LIMITS, sumCents } from '@battigia/rules';
import { space } from '@battigia/theme';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../locales';
import { BackHeader, Screen, Text, useToast } from '../../ui';
import { useTravellerLegend } from '../establishment/useTravellerLegend';
import { BeachPlan } from '../plan/BeachPlan';
import { PlanPage } from '../plan/PlanPage';
import { PlanQueryView } from '../plan/PlanQueryView';
import { BrokenLink } from './BrokenLink';
import { ChoiceFooter } from './ChoiceFooter';
import { useChoice } from './useChoice';
import { readStay, useStayPlan } from './useStay';

export function AddSpotScreen({ route }) {
  const stay = readStay(route.params);
  return stay ? <SpotChooser stay={stay} /> : <BrokenLink />;
}

function SpotChooser({ stay }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const toast = useToast();
  const plan = useStayPlan(stay);
  const choice = useChoice(stay.spotIds, LIMITS.spotsPerOrder);
  const legend = useTravellerLegend(t('booking.spots.chosen'));

  const days = { count: stay.dates.length, dates: formats.dates(stay.dates) };
  const isChosen = (spot) => choice.chosen.includes(spot.id);
  const chosen = plan.data?.spots.filter(isChosen);

  function toggle(spot) {
    if (spot.state === 'free' || isChosen(spot)) choice.toggle(spot.id);
    else toast(t(`booking.spots.${spot.state}`, { label: spot.label, ...days }));
  }

  const finish = () =>
    navigation.popTo('BookingSummary', {
      establishmentId: stay.establishmentId,
      spots: choice.chosen.join(),
      dates: stay.dates.join(),
    });

  const hint = (
    <Text color="mute" style={styles.hint}>
      {t('booking.spots.hint', days)}
    </Text>
  );
  const footer = chosen && (
    <ChoiceFooter
      choice={choice}
      summary={chosen.map((spot) => spot.label).join(', ') || t('booking.spots.none')}
      limitText={t('booking.spots.limit', { limit: LIMITS.spotsPerOrder })}
      totalCents={sumCents(chosen.map((spot) => spot.priceCents))}
      onDone={finish}
    />
  );

  return (
    <Screen header={<BackHeader title={t('booking.spots.title')} />} footer={footer}>
      <PlanPage header={hint}>
        <PlanQueryView query={plan}>
          {({ spots }) => (
            <BeachPlan
              showPrices
              spots={spots}
              lookOf={(spot) => (isChosen(spot) ? 'selected' : spot.state)}
              legend={legend}
              focusId={stay.spotIds[0]}
              onPress={toggle}
            />
          )}
        </PlanQueryView>
      </PlanPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
