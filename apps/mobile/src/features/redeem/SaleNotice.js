import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../locales';
import { Notice } from '../../ui';

/** Why the sale is not done yet. A balance that is too low is told beside the amount instead. */
export function SaleNotice({ flow: { stage, attempt } }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { error } = attempt;

  if (stage === 'ranOut') {
    return (
      <Notice tone="sun" icon="timer-sand-complete" title={t('redeem.ranOut.title')}>
        {t('redeem.ranOut.body')}
      </Notice>
    );
  }
  if (!error || error.code === 'balance_too_low') return null;
  return (
    <Notice tone="danger" icon="alert-circle-outline" title={t('redeem.notTaken.title')}>
      {error.isRefusal ? errorText(error) : t('redeem.notTaken.body')}
    </Notice>
  );
}
