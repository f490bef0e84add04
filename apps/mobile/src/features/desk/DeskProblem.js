import { useTranslation } from 'react-i18next';
import { useErrorText, useFormats } from '../../locales';
import { Notice } from '../../ui';

/** Why a change failed, in words meant for staff where a traveller's would not fit. */
export function DeskProblem({ error, action }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const errorText = useErrorText();
  if (!error) return null;

  const { reason, spotLabel, date } = error.details;
  return (
    <Notice tone="danger" icon="alert-circle-outline" action={action}>
      {t(`desk.errors.${error.code}`, {
        context: reason,
        spot: spotLabel,
        date: date && formats.date(date, 'dayLongMonth'),
        defaultValue: errorText(error),
      })}
    </Notice>
  );
}
