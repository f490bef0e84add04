import { useTranslation } from 'react-i18next';

/** The states that travellers see on a plan, with `selected` only if it has a name here. */
export function useTravellerLegend(selected) {
  const { t } = useTranslation();
  return {
    free: t('plan.free'),
    taken: t('plan.taken'),
    not_online: t('plan.notOnline'),
    ...(selected && { selected }),
  };
}
