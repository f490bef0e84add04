import { useTranslation } from 'react-i18next';
import { useFormats } from '../../locales';
import { Tag } from '../../ui';

const FEW_SPOTS = 5;

export function AvailabilityTag({ establishment, date, today }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { freeSpots: count, seasonStart } = establishment;

  if (count === null) return null;
  if (count === 0) {
    const opening = formats.date(seasonStart, 'dayLongMonth');
    return <Tag tone="mute">{t(whyNothingIsFree(establishment, today), { date: opening })}</Tag>;
  }
  const few = count <= FEW_SPOTS;
  const spots = t(few ? 'explore.left' : 'explore.free', { count });
  return <Tag tone={few ? 'sun' : 'ok'}>{date ? spots : t('explore.countToday', { spots })}</Tag>;
}

function whyNothingIsFree({ seasonStart, seasonEnd, priceFromCents }, today) {
  if (today < seasonStart) return 'explore.opens';
  if (today > seasonEnd) return 'explore.seasonOver';
  return priceFromCents === null ? 'explore.notOnline' : 'explore.noneToday';
}
