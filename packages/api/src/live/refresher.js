import { staleKeys } from './stale-keys.js';

const REST_MS = 750;
const LET_IT_FINISH = { cancelRefetch: false };

const rest = () => new Promise((resolve) => setTimeout(resolve, REST_MS));

/**
 * Returns a function that refetches what a cue makes stale. The first cue acts at once; all that
 * arrive during that fetch and a short rest share one more.
 */
export function createRefresher(queryClient) {
  const wanted = new Set();
  const running = new Set();

  async function refetch(queryKey) {
    // A fetch under way may have read before the change, but to cancel it would let a stream of
    // cues starve a slow connection. So it finishes first.
    await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, LET_IT_FINISH);
    await queryClient.invalidateQueries({ queryKey }, LET_IT_FINISH);
  }

  async function refresh(queryKey) {
    const name = JSON.stringify(queryKey);
    wanted.add(name);
    if (running.has(name)) return;
    running.add(name);
    while (wanted.delete(name)) {
      await refetch(queryKey);
      await rest();
    }
    running.delete(name);
  }

  return (cue) => staleKeys(cue).forEach(refresh);
}
