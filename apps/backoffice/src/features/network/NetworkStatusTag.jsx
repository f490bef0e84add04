import { useTranslation } from 'react-i18next';
import { Tag } from '../../ui';

const TONES = { waiting: 'sun', active: 'ok', suspended: 'danger' };

export const NETWORK_STATUSES = Object.keys(TONES);

export function NetworkStatusTag({ status }) {
  const { t } = useTranslation();
  return <Tag tone={TONES[status]}>{t(`network.status.${status}`)}</Tag>;
}
