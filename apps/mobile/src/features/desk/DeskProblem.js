import { useDeskErrorText } from '@battigia/app-kit';
import { Notice } from '../../ui';

export function DeskProblem({ error, action }) {
  const errorText = useDeskErrorText();
  if (!error) return null;
  return (
    <Notice tone="danger" icon="alert-circle-outline" action={action}>
      {errorText(error)}
    </Notice>
  );
}
