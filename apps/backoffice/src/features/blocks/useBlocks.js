import { queryKeys } from '@battigia/api';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi, useWorkplace } from '../../session';
import { useBeachChange } from '../layout/useLayout';

export function useBlocks() {
  const api = useApi();
  const { id } = useWorkplace();
  return useQuery({ queryKey: queryKeys.blocks(id), queryFn: () => api.layout.blocks(id) });
}

/** The spots that are blocked today or on some day to come. */
export function useBlockedIds() {
  const { data } = useBlocks();
  return useMemo(() => new Set(data?.items.flatMap((block) => block.spotIds)), [data]);
}

export function useBlockCalls() {
  const change = useBeachChange();
  return {
    add: ({ spotIds, from, to, reason }) =>
      change((api, id) => api.layout.block(id, { spotIds, from, to, reason })),
    lift: (block) => change((api, id) => api.layout.unblock(id, block.id)),
  };
}
