import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { useErrorText } from '../../locales';
import { useIssueText } from './useIssueText';

/**
 * A Mantine form that is checked by a zod `schema` and hands what that parsed to `send`.
 * `messages` gives a field one sentence of its own for whatever is wrong with it.
 * `refusals` puts a server's refusal beside a field: `{ code_invalid: 'code' }`. Any other failure
 * is `problem`, for `<Problem>`. Whatever fails, what was typed stays.
 */
export function useSendForm({ schema, send, onSent, messages = {}, refusals = {}, ...options }) {
  const issueText = useIssueText();
  const errorText = useErrorText();

  function validate(values) {
    const issues = schema.safeParse(values, { reportInput: true }).error?.issues ?? [];
    const errors = {};
    for (const issue of issues) {
      const path = issue.path.join('.');
      errors[path] ??= messages[path] ?? issueText(issue);
    }
    return errors;
  }

  const form = useForm({ validate, ...options });
  const focusFirst = (errors) => form.getInputNode(Object.keys(errors)[0])?.focus();

  const sending = useMutation({
    mutationFn: async (values) => send(schema.parse(values)),
    onSuccess: (answer, values) => onSent?.(answer, values),
    onError(error) {
      if (!refusals[error.code]) return;
      const errors = { [refusals[error.code]]: errorText(error, error.details) };
      form.setErrors(errors);
      focusFirst(errors);
    },
  });

  function sendUnlessBusy(values) {
    if (!sending.isPending) sending.mutate(values);
  }

  return {
    ...form,
    /** For a form with several ways to send: gives a handler that runs `act` if all is well. */
    onValid: (act) => form.onSubmit(act, focusFirst),
    /** Spread on the `<form>` element. */
    formProps: { noValidate: true, onSubmit: form.onSubmit(sendUnlessBusy, focusFirst) },
    isSending: sending.isPending,
    problem: refusals[sending.error?.code] ? null : sending.error,
    clearProblem: sending.reset,
  };
}
