import { afterEach } from 'node:test';
import { startTestStack } from '@battigia/dev/test/stack-setup.js';

// A Saturday, 10:00 in Rome.
export const START = '2027-07-10T08:00:00.000Z';

function createFrozenClock() {
  let now = new Date(START);
  return { now: () => now, set: (instant) => (now = new Date(instant)) };
}

/**
 * The real server on a database of its own, for one test file. Its clock stands still at START,
 * where each test finds it again, and jobs run only in `settle` and `pass`.
 */
export async function startTestServer(options) {
  const clock = createFrozenClock();
  const stack = await startTestStack({ clock, ...options });

  /** Lets webhooks arrive, and runs all the work that is due. */
  async function settle() {
    let calls;
    do {
      calls = stack.gateway.calls().length;
      await stack.gateway.idle();
      await stack.app.jobs.drain();
    } while (stack.gateway.calls().length > calls);
  }

  const advance = (milliseconds) => clock.set(clock.now().getTime() + milliseconds);

  afterEach(async () => {
    stack.gateway.clearFaults();
    await settle();
    clock.set(START);
  });

  return {
    ...stack,
    settle,
    advance,
    async pass(milliseconds) {
      advance(milliseconds);
      await settle();
    },
  };
}
