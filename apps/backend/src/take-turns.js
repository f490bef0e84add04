/**
 * Runs one piece of work at a time for each key. Callers that arrive during a run share the next
 * one, so each gets a result that is newer than its call, and no backlog builds up.
 */
export function createTurns() {
  const latest = new Map();

  return function takeTurns(key, work) {
    const previous = latest.get(key);
    if (previous && !previous.hasStarted) return previous.result;

    const turn = { hasStarted: false };
    turn.result = Promise.allSettled([previous?.result])
      .then(() => {
        turn.hasStarted = true;
        return work();
      })
      .finally(() => {
        if (latest.get(key) === turn) latest.delete(key);
      });
    latest.set(key, turn);
    return turn.result;
  };
}
