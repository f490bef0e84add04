import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../ui';

export function StaffPage() {
  const { t } = useTranslation();
  return <PageHeader title={t('nav.staff')} />;
}
