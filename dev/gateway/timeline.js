import { SECOND } from '@battigia/rules';

/** How long the processor takes over whatever it does not settle at once. */
export const SETTLING_TIME = 30 * SECOND;

/** What the gateway will do later. It goes by the handed-in clock, so a jump brings it about. */
export function createTimeline(clock) {
  const planned = [];

  return {
    after(milliseconds, run) {
      const at = clock.now().getTime() + milliseconds;
      planned.splice(planned.findLastIndex((entry) => entry.at <= at) + 1, 0, { at, run });
    },

    catchUp() {
      const now = clock.now().getTime();
      while (planned[0]?.at <= now) planned.shift().run();
    },
  };
}
