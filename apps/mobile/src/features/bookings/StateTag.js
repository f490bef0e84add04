import { useTranslation } from 'react-i18next';
import { Tag } from '../../ui';

const TONES = { held: 'sun', confirmed: 'ok', checked_in: 'ok', cancelled: 'danger' };

export function StateTag({ state }) {
  const { t } = useTranslation();
  return <Tag tone={TONES[state] ?? 'mute'}>{t(`bookings.state.${state}`)}</Tag>;
}
