import { useErrorText } from '../locales';
import { InTheWay } from './InTheWay';
import { Notice } from './Notice';

/** Why a call failed, with whatever is in its way. `values` fill the sentence `errors.<code>`. */
export function Problem({ error, values, ...props }) {
  const errorText = useErrorText();
  if (!error) return null;
  return (
    <Notice tone="danger" {...props}>
      {errorText(error, { ...error.details, ...values })}
      {error.details?.inTheWay && <InTheWay uses={error.details.inTheWay} />}
    </Notice>
  );
}
