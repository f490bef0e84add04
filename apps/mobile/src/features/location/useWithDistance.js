import { distanceKm, formatDistance } from '@battigia/rules';
import { useTranslation } from 'react-i18next';
import { usePosition } from './usePosition';

/** `Viareggio · 1.2 km`, or only the words when the device's position is unknown. */
export function useWithDistance(words, place) {
  const { language } = useTranslation().i18n;
  const { position } = usePosition();
  return position ? `${words} · ${formatDistance(distanceKm(position, place), language)}` : words;
}
