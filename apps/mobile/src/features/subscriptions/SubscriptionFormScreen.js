import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader, QueryView, Screen } from '../../ui';
import { BeachStep } from './BeachStep';
import { DetailsStep } from './DetailsStep';
import { LeaveGuard } from './LeaveGuard';
import { SpotStep } from './SpotStep';
import { useRequestForm } from './useRequestForm';
import { useSubscription } from './useSubscriptions';

/** Registers a subscription, or corrects the request `subscriptionId`. */
export function SubscriptionFormScreen({ route }) {
  const id = route.params?.subscriptionId;
  return id ? <Correction id={id} /> : <RequestSteps />;
}

function Correction({ id }) {
  const { t } = useTranslation();
  const query = useSubscription(id);
  if (query.data) return <RequestSteps original={query.data} />;
  return (
    <Screen header={<BackHeader title={t('subscriptions.form.correct')} />}>
      <QueryView query={query} />
    </Screen>
  );
}

// The steps share one form, so what was typed outlasts a visit to the search or the plan.
function RequestSteps({ original }) {
  const request = useRequestForm(original);
  const [step, setStep] = useState(original ? 'details' : 'beach');
  const toDetails = () => setStep('details');
  const thenToDetails = (pick) => (picked) => {
    pick(picked);
    toDetails();
  };

  return (
    <>
      {step === 'beach' && <BeachStep onPick={thenToDetails(request.pickBeach)} />}
      {step === 'spot' && <SpotStep request={request} onPick={thenToDetails(request.pickSpot)} />}
      {step === 'details' && <DetailsStep request={request} original={original} onStep={setStep} />}
      <LeaveGuard
        isDirty={request.isDirty}
        isSent={request.isSent}
        onStepBack={request.establishmentId && step !== 'details' ? toDetails : undefined}
      />
    </>
  );
}
