import { usePreventRemove } from '@react-navigation/native';
import { ScanProblem } from '../scanner/ScanProblem';
import { Viewfinder } from '../scanner/Viewfinder';
import { AmountPanel } from './AmountPanel';
import { KeptAmount } from './KeptAmount';
import { Checking, CodeVoid, NoCredit, Redeemed } from './Outcomes';

const OUTCOMES = { checking: Checking, done: Redeemed, void: CodeVoid, empty: NoCredit };

export function Redeem({ flow }) {
  const { lookUp, sale, kept, stage } = flow;
  usePreventRemove(flow.isWaiting, () => {});

  if (lookUp.isError) {
    return <ScanProblem key={lookUp.submittedAt} error={lookUp.error} onNext={flow.next} />;
  }
  if (!sale) {
    return <Viewfinder>{kept && <KeptAmount sale={kept} onDrop={flow.dropKept} />}</Viewfinder>;
  }
  const Stage = OUTCOMES[stage] ?? AmountPanel;
  return <Stage flow={flow} />;
}
