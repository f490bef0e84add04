import { queryKeys } from '@battigia/api';
import { SessionContext } from '@battigia/app-kit';
import { useMutation, useQuery } from '@tanstack/react-query';
import { use } from 'react';
import { saveFile } from '../../platform/files';
import { useApi, useToday } from '../../session';

export function useDownloadData() {
  const api = useApi();
  const today = useToday();
  return useMutation({
    async mutationFn() {
      const text = JSON.stringify(await api.accounts.data(), null, 2);
      await saveFile({ name: `battigia-${today}.json`, type: 'application/json', text });
    },
  });
}

export function useSignOutEverywhere() {
  return useMutation({ mutationFn: use(SessionContext).signOutEverywhere });
}

export function useDeletion() {
  const { api, deleteAccount } = use(SessionContext);
  // Never from the cache: what it lists is what the person agrees to.
  const preview = useQuery({
    queryKey: queryKeys.deletion,
    queryFn: api.accounts.previewDeletion,
    gcTime: 0,
  });
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onError: (error) => error.code === 'last_owner' && preview.refetch(),
  });
  const handOver = useMutation({
    mutationFn: api.accounts.handOver,
    onSuccess: () => preview.refetch(),
  });
  return { preview, deletion, handOver };
}
