import { circle, line, mix, outlined, path, rect, times } from '../svg.js';
import { colors } from '../tokens.js';
import { paints } from './paints.js';

// Each stands on the origin, at the scale of a parasol.

export function lounger(cloth) {
  return [
    line('M-12-8l-3 8M17-8l3 8M-20-17l2 9H24', paints.canvas, 2.6),
    line('M-24-24L-11-11H24', cloth, 4.6),
  ];
}

export function deckchair(cloth) {
  return [
    line('M-18-33L14 0M19-14L-19 0M-11-26L-16-1', paints.wood, 2.2),
    path('M-19-34l7-1Q-2-12 20-17l-1 5Q-12 2-19-34', cloth),
    line('M-15.5-33Q-7-8 18-14', paints.canvas, 1.8),
  ];
}

export function cabin(paint) {
  const trim = mix(paint, paints.shadow, 0.35);
  return [
    path('M-25 0v-62l25-19l25 19V0Z', paints.canvas),
    times(4, (plank) => rect(-25 + plank * 14.3, -60, 7.1, 60, paint)),
    rect(-11, -46, 22, 46, trim, { rx: 2 }),
    circle(6, -22, 1.6, paints.canvas),
    circle(0, -68, 3.5, paint),
    line('M-30-59L0-82L30-59', trim, 5),
  ];
}

/** Centred on the origin, 40 across. */
export function lifebuoy(paint) {
  return [
    circle(0, 0, 15, 'none', outlined(colors.white, 10)),
    circle(0, 0, 15, 'none', { stroke: paint, 'stroke-width': 10, 'stroke-dasharray': '14 9.56' }),
  ];
}

export function starfish(paint) {
  return path(
    'M0-7L2-2L7-2L3 1.5L4.5 6L0 3.5L-4.5 6L-3 1.5L-7-2L-2-2Z',
    paint,
    outlined(paint, 1.5),
  );
}
