import { formatTime } from '@battigia/rules';
import { mdiCircle, mdiCircleOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useLiveStatus, useWorkplace } from '../session';
import { Icon } from './Drawing';
import { Tag } from './Tag';

export function LiveMark() {
  const { t } = useTranslation();
  const { timeZone } = useWorkplace();
  const { isLive, since } = useLiveStatus();
  const dot = <Icon path={isLive ? mdiCircle : mdiCircleOutline} size={8} />;
  const mark = (tone, text) => (
    <Tag role="status" tone={tone} leftSection={dot}>
      {text}
    </Tag>
  );

  if (isLive) return mark('ok', t('frame.live'));
  if (!since) return mark('mute', t('frame.connecting'));
  return mark('sun', t('frame.notLive', { time: formatTime(since, timeZone) }));
}
