import { useTranslation } from 'react-i18next';
import { Icon, Tag } from '../../ui';

const LOOKS = {
  confirmed: { tone: 'sea', icon: 'clock-outline' },
  checked_in: { tone: 'ok', icon: 'check-circle' },
  cancelled: { tone: 'mute', icon: 'close-circle-outline' },
};

export function StatusTag({ status, compact }) {
  const { t } = useTranslation();
  const { tone, icon } = LOOKS[status];
  if (compact) return <Icon name={icon} size={26} color={tone} />;
  return <Tag tone={tone}>{t(`desk.status.${status}`)}</Tag>;
}
