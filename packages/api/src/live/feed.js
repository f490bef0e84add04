import { waitAfter } from './backoff.js';
import { openLine } from './line.js';
import { createObservable } from './observable.js';

const SIGNED_OUT = 4401;

/**
 * The server's live feed, kept open between `start()` and `stop()`. Besides the server's cues,
 * `onCue` hears two that stand for whatever was missed: `account_missed` and `beach_missed`.
 */
export function createLiveFeed({ baseUrl, getToken, now, openSocket, onCue, onLost, onSignedOut }) {
  const url = `${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
  const status = createObservable({ isLive: false, since: null });
  let watches = [];
  let line, retry, greeting, lastHeardAt;
  let unanswered = [];
  let failures = 0;

  const watchedBeach = () => watches.at(-1)?.establishmentId;

  function connect() {
    stop();
    line = openLine(openSocket(url), { onOpen: greet, onMessage: hear, onLost: recover });
  }

  function greet() {
    greeting = { token: getToken(), establishmentId: watchedBeach() };
    unanswered.push(greeting);
    line.send(greeting);
  }

  // One screen lets go of a beach just before the next takes it up, which is no change at all.
  function greetAgainIfMoved() {
    queueMicrotask(() => greeting && greeting.establishmentId !== watchedBeach() && greet());
  }

  function hear(message) {
    lastHeardAt = now();
    if (message.type === 'ready') catchUp();
    else if (message.type !== 'pong') onCue(message);
  }

  function catchUp() {
    // A `ready` that answers no greeting means that the account's roles have changed.
    const answered = unanswered.shift();
    const { establishmentId } = answered ?? greeting;
    const wasLive = status.get().isLive;
    failures = 0;
    if (!wasLive) status.set({ isLive: true, since: lastHeardAt });
    if (!wasLive || !answered) onCue({ type: 'account_missed' });
    if (establishmentId) onCue({ type: 'beach_missed', establishmentId });
  }

  function recover(code) {
    stop();
    if (code === SIGNED_OUT) return onSignedOut();
    retry = setTimeout(connect, waitAfter(failures++));
    onLost();
  }

  function stop() {
    clearTimeout(retry);
    line?.close();
    line = retry = greeting = undefined;
    unanswered = [];
    if (status.get().isLive) status.set({ isLive: false, since: lastHeardAt });
  }

  /** Follows a beach until the returned function is called. The latest watch wins. */
  function watch(establishmentId) {
    const entry = { establishmentId };
    watches.push(entry);
    greetAgainIfMoved();
    return () => {
      watches = watches.filter((other) => other !== entry);
      greetAgainIfMoved();
    };
  }

  return { status, start: connect, stop, watch };
}
