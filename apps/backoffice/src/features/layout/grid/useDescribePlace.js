import { LIMITS, numbersFrom } from '@battigia/rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../locales';

/** Says what stands on a place. The words are looked up once, and not again for every spot. */
export function useDescribePlace() {
  const { t } = useTranslation();
  const { price } = useFormats();
  return useMemo(() => {
    const looks = t('layout.looks', { returnObjects: true });
    const [sand, labelTaken] = [t('layout.sand'), t('layout.fields.labelTaken')];
    const loungers = numbersFrom(0, LIMITS.loungersPerSpot).map((count) =>
      t('layout.loungers', { count }),
    );

    return (spot, { isSubscribed, isBlocked, isDuplicate }) => {
      if (!spot) return sand;
      const facts = [
        spot.label,
        price(spot.dayPriceCents),
        loungers[spot.loungers],
        spot.soldOnline ? looks.free : looks.vacant,
        isSubscribed && looks.season,
        isBlocked && looks.blocked,
        isDuplicate && labelTaken,
      ];
      return facts.filter(Boolean).join(', ');
    };
  }, [t, price]);
}
