/** Follows the system's clock until it is set, and runs on from there. */
export function createSettableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set(instant) {
      offset = new Date(instant).getTime() - Date.now();
    },
  };
}
