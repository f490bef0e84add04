import { useTranslation } from 'react-i18next';
import { Tag } from '../../ui';

const STATUS_TONES = { confirmed: 'sea', checked_in: 'ok', cancelled: 'mute' };

export function StatusTag({ status }) {
  const { t } = useTranslation();
  return <Tag tone={STATUS_TONES[status]}>{t(`desk.status.${status}`)}</Tag>;
}
