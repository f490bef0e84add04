import { queryKeys } from '@battigia/api';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../session';
import { useToast } from '../../ui';
import { useDayWords } from './useDayWords';

function withSavedDays(calendar, saved) {
  const byDate = new Map(saved.days.map((day) => [day.date, day]));
  return calendar && { days: calendar.days.map((day) => byDate.get(day.date) ?? day) };
}

/**
 * Gives `change({ dates, released })`, which offers Undo. `useCalendar` draws a change for as long
 * as it is on its way, so one that fails rolls back by itself and leaves the others standing.
 * While the screen is open, a change that got no answer goes to `onUnanswered` and not to a toast.
 */
export function useChangeDays(subscriptionId, onUnanswered) {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const toast = useToast();
  const words = useDayWords();
  const queryKey = queryKeys.calendar(subscriptionId);

  const { mutate } = useMutation({
    mutationKey: queryKey,
    // Quick taps reach the server one at a time, in the order they were made.
    scope: { id: queryKey.join() },
    mutationFn: (change) => api.subscriptions.release(subscriptionId, change),
    async onSuccess(saved) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (calendar) => withSavedDays(calendar, saved));
    },
    onError(error, change) {
      const isHandedOn = onUnanswered && !error.isRefusal && navigation.isFocused();
      toast(isHandedOn ? null : words.failure(error, change));
      if (isHandedOn) onUnanswered({ change, error });
    },
    onSettled() {
      queryClient.invalidateQueries({ queryKey });
      queryClient.invalidateQueries({ queryKey: queryKeys.establishments });
    },
  });

  return (change) => {
    const undo = () => mutate({ ...change, released: !change.released });
    mutate(change);
    toast(words.change(change), { label: t('calendar.undo'), onPress: undo });
  };
}
