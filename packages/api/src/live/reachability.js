import { waitAfter } from './backoff.js';
import { createObservable } from './observable.js';

/**
 * Whether the server can be reached. One lost call only raises a doubt, which `probe` settles;
 * while the answer is no, it is asked again and again.
 */
export function createReachability(probe) {
  const isReachable = createObservable(true);
  let asking, retry;
  let failures = 0;

  function stop() {
    clearTimeout(retry);
    asking = undefined;
  }

  function confirm() {
    stop();
    failures = 0;
    isReachable.set(true);
  }

  function deny() {
    stop();
    retry = setTimeout(doubt, waitAfter(failures++));
    isReachable.set(false);
  }

  async function doubt() {
    if (asking) return;
    clearTimeout(retry);
    const question = (asking = probe());
    const hasAnswered = await question;
    if (asking !== question) return;
    if (hasAnswered) confirm();
    else deny();
  }

  return { isReachable, confirm, deny, doubt, stop };
}
