/** Choices that look random but follow from `seed`, alike on every device. */
export function chanceFrom(seed) {
  let state = [...seed].reduce((hash, letter) => scramble(hash + letter.codePointAt(0)), 1);

  function next() {
    state = scramble(state + 0x9e3779b9);
    return state / 2 ** 32;
  }

  return {
    between: (low, high) => low + next() * (high - low),
    pick: (options) => options[Math.floor(next() * options.length)],
  };
}

// Seeds that differ by one letter must still give unrelated scenes.
function scramble(number) {
  const once = Math.imul(number ^ (number >>> 16), 0x85ebca6b);
  const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
  return (twice ^ (twice >>> 16)) >>> 0;
}
