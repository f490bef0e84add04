import { hash } from 'node:crypto';
import seedrandom from 'seedrandom';

/** The same name gives the same UUID, so links to the demo data work on every computer. */
export function demoId(name) {
  return hash('md5', name).replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-3$3-8$4-$5');
}

/** Choices that look random but follow from `seed`. */
export function createChance(seed) {
  const next = seedrandom(seed);
  const between = (low, high) => low + Math.floor(next() * (high - low + 1));
  const pick = (options) => options[between(0, options.length - 1)];
  return {
    between,
    pick,
    happens: (probability) => next() < probability,
    code: (alphabet, length) => Array.from({ length }, () => pick(alphabet)).join(''),
    id: () => demoId(`${seed} ${next()}`),
    /** Picks one of `options` and removes it from them. */
    draw: (options) => options.splice(between(0, options.length - 1), 1)[0],
  };
}
