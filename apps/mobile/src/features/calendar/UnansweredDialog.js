import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../locales';
import { ConfirmDialog } from '../../ui';
import { useDayWords } from './useDayWords';

/** The changes were shown as done, so this stays until it is read. Retry sends them again in order. */
export function UnansweredDialog({ failures, onChange, onClose }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const words = useDayWords();
  const dates = new Set(failures.flatMap(({ change }) => change.dates));

  function retry() {
    onClose();
    for (const { change } of failures) onChange(change);
  }

  return (
    <ConfirmDialog
      visible
      title={words.unsure([...dates])}
      body={errorText(failures.at(-1).error)}
      confirmLabel={t('common.retry')}
      cancelLabel={t('common.close')}
      onConfirm={retry}
      onClose={onClose}
    />
  );
}
