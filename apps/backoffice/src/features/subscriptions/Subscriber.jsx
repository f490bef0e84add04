import { Guest } from '../desk/Guest';

export function Subscriber({ subscription: { spotLabel, customerName }, note }) {
  return <Guest label={spotLabel} name={customerName} note={note} />;
}
