import { dateRuns, fullAddress, hasLiveCode, stayOf } from '@battigia/rules';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { addToCalendar } from '../../platform/calendar';
import { useApi } from '../../session';
import { useToast } from '../../ui';

export function useAddToCalendar({ id, establishment, bookings }, today) {
  const { t } = useTranslation();
  const api = useApi();
  const toast = useToast();
  const toCome = bookings.filter((booking) => hasLiveCode(booking, today));

  function eventOf({ first, last }) {
    const { spotLabels } = stayOf(toCome.filter(({ date }) => date >= first && date <= last));
    const title = `${establishment.name} · ${spotLabels.join(', ')}`;
    return { first, last, title, location: fullAddress(establishment) };
  }

  return useMutation({
    mutationFn: () =>
      addToCalendar({
        events: dateRuns(stayOf(toCome).dates).map(eventOf),
        fetchFile: () => api.bookings.calendarFile(id),
      }),
    onError: () => toast(t('pass.calendarFailed')),
  });
}
