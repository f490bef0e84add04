import { labelKey } from '@battigia/rules';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHeader, Screen } from '../../ui';
import { useDayPlan } from '../establishment/useEstablishment';
import { BeachPlan } from '../plan/BeachPlan';
import { PlanPage } from '../plan/PlanPage';
import { PlanQueryView } from '../plan/PlanQueryView';

/** Every umbrella can be picked, whether or not it is on sale. */
export function SpotStep({ request: { establishmentId, control }, onPick }) {
  const { t } = useTranslation();
  const plan = useDayPlan(establishmentId);
  const typed = labelKey(useWatch({ control, name: 'spotLabel' }));
  const own = plan.data?.spots.find((spot) => labelKey(spot.label) === typed);
  const legend = {
    free: t('subscriptions.plan.pick'),
    ...(own && { selected: t('subscriptions.plan.yours') }),
  };

  return (
    <Screen header={<BackHeader title={t('subscriptions.plan.title')} />}>
      <PlanPage>
        <PlanQueryView query={plan}>
          {({ spots }) => (
            <BeachPlan
              spots={spots}
              lookOf={(spot) => (spot.id === own?.id ? 'selected' : 'free')}
              legend={legend}
              focusId={own?.id}
              onPress={onPick}
            />
          )}
        </PlanQueryView>
      </PlanPage>
    </Screen>
  );
}
