import { queryKeys } from '@battigia/api';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi, useWorkplace } from '../../session';

export function useStaff() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { id } = useWorkplace();
  const query = useQuery({ queryKey: queryKeys.staff(id), queryFn: () => api.staff.list(id) });

  const stale = [queryKeys.staff(id), queryKeys.changes(id), queryKeys.me];
  const refresh = () =>
    Promise.all(stale.map((queryKey) => queryClient.invalidateQueries({ queryKey })));

  /** Gives the member the role, or with null takes theirs away. */
  async function setRole({ userId, email }, role) {
    await (role ? api.staff.grant(id, { email, role }) : api.staff.remove(id, userId));
    await refresh();
  }

  return { query, setRole };
}
