import { queryKeys } from '@battigia/api';
import { useDeskMutation, useDeskWords, useWorkplace } from '@battigia/app-kit';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../session';
import { useToast } from '../../ui';

const PENDING = { status: 'pending' };

export function usePendingRequests() {
  const api = useApi();
  const { id } = useWorkplace();
  return useInfiniteQuery({
    queryKey: queryKeys.subscribers(id, PENDING),
    queryFn: ({ pageParam: cursor }) =>
      api.subscriptions.ofEstablishment(id, { ...PENDING, cursor }),
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function useDecision(request) {
  const { t } = useTranslation();
  const api = useApi();
  const toast = useToast();
  const words = useDeskWords();
  const about = { name: words.name(request.customerName), spot: request.spotLabel };
  return useDeskMutation((decision) => api.subscriptions.decide(request.id, decision), {
    onSuccess: ({ status }) => toast(t(`requests.done.${status}`, about)),
  });
}
