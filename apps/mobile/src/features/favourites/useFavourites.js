import { queryKeys } from '@battigia/api';
import { DEFAULT_TIME_ZONE, MINUTE, dateAt } from '@battigia/rules';
import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../locales';
import { useApi } from '../../session';
import { useToast } from '../../ui';

const queryKey = queryKeys.favourites;

function withChange(items, { establishment, isSaved }) {
  const others = items.filter(({ id }) => id !== establishment.id);
  return isSaved ? [...others, establishment] : others;
}

/**
 * The query, and its `items` with the changes that are still on their way. A change that fails
 * thereby undoes itself, and is never saved on the device.
 */
export function useFavourites(options) {
  const api = useApi();
  const query = useQuery({
    queryKey,
    async queryFn() {
      const { items } = await api.favourites.list();
      return { items, countedOn: dateAt(api.serverNow(), DEFAULT_TIME_ZONE) };
    },
    staleTime: 5 * MINUTE,
    ...options,
  });
  const changes = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  return { query, items: changes.reduce(withChange, query.data?.items ?? []) };
}

/** Gives `setFavourite(establishment, isSaved)`. */
export function useSetFavourite() {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const errorText = useErrorText();
  const toast = useToast();

  const { mutate } = useMutation({
    mutationKey: queryKey,
    // In turn, so that the last tap wins.
    scope: { id: 'favourites' },
    mutationFn: ({ establishment, isSaved }) =>
      api.favourites[isSaved ? 'save' : 'remove'](establishment.id),
    async onSuccess(_, change) {
      await queryClient.cancelQueries({ queryKey });
      const updated = queryClient.setQueryData(
        queryKey,
        (known) => known && { ...known, items: withChange(known.items, change) },
      );
      const refreshing = queryClient.invalidateQueries({ queryKey });
      if (!updated) await refreshing;
    },
    onError(error, { establishment: { name }, isSaved }) {
      toast(
        t(isSaved ? 'favourites.notSaved' : 'favourites.notRemoved', {
          name,
          reason: errorText(error),
        }),
      );
    },
  });
  return (establishment, isSaved) => mutate({ establishment, isSaved });
}
