import { queryKeys } from '@battigia/api';
import { runsBeach } from '@battigia/rules';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi, useWorkplace } from '../../session';

export function useSettings() {
  const api = useApi();
  const { id, role } = useWorkplace();
  return useQuery({
    queryKey: queryKeys.settings(id),
    queryFn: () => api.settings.get(id),
    enabled: runsBeach(role),
  });
}

/** Each call shows its outcome at once, without waiting for the live feed. */
export function useSettingsCalls() {
  const { settings } = useApi();
  const queryClient = useQueryClient();
  const { id } = useWorkplace();

  const showing = (call) => async (change) => {
    const saved = await call(id, change);
    await queryClient.cancelQueries({ queryKey: queryKeys.settings(id) });
    queryClient.setQueryData(queryKeys.settings(id), saved);
    return saved;
  };

  return {
    addPhoto: showing(settings.addPhoto),
    orderPhotos: showing(settings.orderPhotos),
    removePhoto: showing(settings.removePhoto),

    async save(changes) {
      const saved = await showing(settings.save)(changes);
      queryClient.invalidateQueries({ queryKey: queryKeys.establishment(id) });
      queryClient.invalidateQueries({ queryKey: queryKeys.me });
      return saved;
    },
  };
}
