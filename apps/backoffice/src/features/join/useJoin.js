import { queryKeys } from '@battigia/api';
import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useApi, useSendOnce } from '../../session';

/**
 * `join(details, spots)` resolves to the new establishment's id. After a failure it carries on with
 * the same establishment, also when the first answer was lost and the details were edited since.
 */
export function useJoin() {
  const api = useApi();
  const queryClient = useQueryClient();
  const create = useSendOnce(api.settings.create);
  const firstTry = useRef(null);

  async function establish(details) {
    firstTry.current ??= { details };
    const first = firstTry.current;
    try {
      first.id ??= (await create(first.details)).id;
    } catch (error) {
      if (error.isRefusal) firstTry.current = null;
      throw error;
    }
    if (JSON.stringify(details) !== JSON.stringify(first.details)) {
      await api.settings.save(first.id, { ...(await api.settings.get(first.id)), ...details });
      first.details = details;
    }
    return first.id;
  }

  return async (details, spots) => {
    const id = await establish(details);
    await api.layout.save(id, { spots });
    queryClient.setQueryData(queryKeys.me, await api.accounts.me());
    return id;
  };
}
