import { queryKeys } from '@battigia/api';
import { useQuery } from '@tanstack/react-query';
import { ErrorState } from './ErrorState';
import { Loading } from './Loading';

/** The component `name` of the module that `load` imports, fetched when it is first drawn. */
export function whenNeeded(load, name) {
  return function WhenNeeded(props) {
    // Unlike React's `lazy`, a query can try again after a failure.
    const { data, isError, refetch } = useQuery({
      queryKey: queryKeys.componentCode(name),
      queryFn: load,
      staleTime: 'static',
      gcTime: Infinity,
    });
    const Component = data?.[name];
    if (Component) return <Component {...props} />;
    return isError ? <ErrorState error={{ code: 'unreachable' }} onRetry={refetch} /> : <Loading />;
  };
}
