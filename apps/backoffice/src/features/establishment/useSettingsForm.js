import { establishmentSettingsField, formatPosition } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { useSendForm, useToast } from '../../ui';
import { withTypedPosition } from './detailsForm';
import { useSettingsCalls } from './useSettings';

const schema = withTypedPosition(establishmentSettingsField);
const FIELDS = Object.keys(schema.in.shape);

function toValues(settings) {
  const values = Object.fromEntries(FIELDS.map((field) => [field, settings[field] ?? '']));
  return { ...values, position: formatPosition(settings) };
}

export function useSettingsForm(settings) {
  const { t } = useTranslation();
  const toast = useToast();
  const { save } = useSettingsCalls();

  function startFrom(saved) {
    form.setInitialValues(toValues(saved));
    form.reset();
  }

  // A field that was left alone keeps what another owner has saved since the page was opened.
  function send(parsed) {
    const wasEdited = ([field]) => form.isDirty(FIELDS.includes(field) ? field : 'position');
    return save({ ...settings, ...Object.fromEntries(Object.entries(parsed).filter(wasEdited)) });
  }

  const form = useSendForm({
    schema,
    initialValues: toValues(settings),
    send,
    onSent(saved) {
      startFrom(saved);
      toast.done(t('establishment.saved'));
    },
  });

  function discard() {
    startFrom(settings);
    form.clearProblem();
  }

  return { ...form, discard };
}
