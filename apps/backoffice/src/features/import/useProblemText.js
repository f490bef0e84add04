import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';

export function useProblemText() {
  const { t } = useTranslation();
  const formats = useFormats();
  return (problem) =>
    t(`import.problems.${problem.code}`, {
      ...problem,
      context: problem.field,
      field: problem.field && t(`subscriptions.fields.${problem.field}`),
      season: problem.seasonStart && formats.season(problem),
    });
}
