const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 10_000;

/** Doubles with each failure, and is partly random so that devices do not all return at once. */
export function waitAfter(failures) {
  const ceiling = Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS);
  return (ceiling * (1 + Math.random())) / 2;
}
