import { Viewfinder } from '../scanner/Viewfinder';
import { Admitted } from './Admitted';
import { LastGuest } from './LastGuest';
import { TurnedAway } from './TurnedAway';

export function CheckIn({ flow, onRedeem }) {
  const { lookUp, guest } = flow;
  if (lookUp.isError) {
    return (
      <TurnedAway
        key={lookUp.submittedAt}
        error={lookUp.error}
        onRedeem={onRedeem}
        onNext={flow.next}
      />
    );
  }
  if (flow.isGuestShown) return <Admitted flow={flow} />;
  return <Viewfinder>{guest?.arrived && <LastGuest flow={flow} />}</Viewfinder>;
}
