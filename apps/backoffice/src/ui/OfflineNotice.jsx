import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../session';
import { Notice } from './Notice';

export function OfflineNotice() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Notice tone="sun" title={t('common.unreachable')} mb="lg" data-screen-only>
      {t('frame.offline')}
    </Notice>
  );
}
