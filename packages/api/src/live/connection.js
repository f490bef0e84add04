import { createLiveFeed } from './feed.js';
import { createObservable } from './observable.js';
import { createReachability } from './reachability.js';
import { createRefresher } from './refresher.js';

const openWebSocket = (url) => new WebSocket(url);

/** What keeps a react-query cache fresh: the live feed, and knowing whether the server is there. */
export function createConnection({ api, queryClient, openSocket = openWebSocket, ...account }) {
  const reachability = createReachability(api.isServerUp);
  api.onContact((wasAnswered) => (wasAnswered ? reachability.confirm() : reachability.doubt()));
  reachability.isReachable.subscribe((isBack) => isBack && queryClient.getQueryCache().onOnline());

  const cues = createObservable(null);
  cues.subscribe(createRefresher(queryClient));
  const feed = createLiveFeed({
    ...account,
    openSocket,
    now: api.serverNow,
    onCue: cues.set,
    onLost: reachability.doubt,
  });
  return { cues, feed, reachability };
}
