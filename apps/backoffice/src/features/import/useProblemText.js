import { useTranslation } from 'react-i18next';
import { usePeriodText } from '../subscriptions/parts';

export function useProblemText() {
  const { t } = useTranslation();
  const periodText = usePeriodText();
  return (problem) =>
    t(`import.problems.${problem.code}`, {
      ...problem,
      context: problem.field,
      field: problem.field && t(`subscriptions.fields.${problem.field}`),
      season: problem.seasonStart && periodText(problem),
    });
}
