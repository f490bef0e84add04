import { line, path } from '../svg.js';

export function cloud(colour, more) {
  return path(
    'M-40 0a9 9 0 0 1 4-17a14 14 0 0 1 20-8a20 20 0 0 1 38 5a11 11 0 0 1 15 6a7 7 0 0 1 3 14Z',
    colour,
    more,
  );
}

export function gull(colour) {
  return line('M-9-2Q-4-6 0 0Q4-6 9-2', colour, 1.6);
}
