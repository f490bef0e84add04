import { queryKeys } from '@battigia/api';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi, useWorkplace } from '../../session';
import { useThenRefresh } from '../subscriptions/useSubscribers';

/** The `choice` is the user's say on the `sheet`, its `columns`, the `dateOrder` and `moveDates`. */
export function useImport(upload) {
  const api = useApi();
  const { id } = useWorkplace();
  const thenRefresh = useThenRefresh();
  const [choice, setChoice] = useState({});
  const send = (dryRun) =>
    api.subscribers.import(id, upload.file, { ...choice, columns: choice.columns?.join(), dryRun });

  const preview = useQuery({
    queryKey: queryKeys.importPreview(upload.id, choice),
    queryFn: () => send(true),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  const confirmation = useMutation({ mutationFn: () => thenRefresh(send(false)) });
  return { choice, setChoice, preview, confirmation };
}
