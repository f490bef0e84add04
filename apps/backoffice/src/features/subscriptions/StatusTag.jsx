import { useTranslation } from 'react-i18next';
import { Tag } from '../../ui';

const TONES = { confirmed: 'ok', pending: 'sun', ended: 'mute', rejected: 'danger' };

export const STATUSES = Object.keys(TONES);

export function StatusTag({ status }) {
  const { t } = useTranslation();
  return <Tag tone={TONES[status]}>{t(`subscriptions.status.${status}`)}</Tag>;
}
