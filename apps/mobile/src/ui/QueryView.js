import { useRetryFailed } from '@battigia/app-kit';
import { ErrorState } from './ErrorState';
import { Loading } from './Loading';

/** Draws `children(data)`. Data once loaded stays on screen when a refresh fails. */
export function QueryView({ query, children }) {
  const retry = useRetryFailed();
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState error={query.error} onRetry={retry} />;
  return <Loading />;
}
