import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../ui';

export function EstablishmentPage() {
  const { t } = useTranslation();
  return <PageHeader title={t('nav.establishment')} />;
}
