import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';

const isBlank = (input) => String(input ?? '').trim() === '';

function keysFor({ code, origin, format, input, params }) {
  if (params?.text) return [params.text];
  if (isBlank(input)) return ['form.required'];
  return [`form.${code}.${format ?? origin}`, 'form.invalid'];
}

/** Words a zod issue. A refinement names its own sentence with `params: { text: '<key>' }`. */
export function useIssueText() {
  const { t } = useTranslation();
  const { price } = useFormats();
  return (issue) =>
    t(keysFor(issue), {
      limit: issue.minimum ?? issue.maximum,
      amount: price(issue.params?.cents ?? 0),
      ...issue.params,
    });
}
