import { useDeskErrorText } from '@battigia/app-kit';
import { Notice } from '../../ui';

export function DeskProblem({ error }) {
  const errorText = useDeskErrorText();
  return error && <Notice tone="danger">{errorText(error)}</Notice>;
}
