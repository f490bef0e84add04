import { line, path, rect } from '../svg.js';
import { colors } from '../tokens.js';
import { paints } from './paints.js';

// Each floats on the origin.

const wake = line('M-22 1.5H20M-11 6H9', colors.white, 1.6, { opacity: 0.5 });

export function sailingBoat(paint) {
  return [
    wake,
    path('M-1-48Q-6-26-19-9H-1Z', paints.canvas),
    path('M2-42Q16-26 17-9H2Z', paint),
    path('M-20-6.5H21Q17 0 12 0H-16Z', paints.canvas),
  ];
}

export function fishingBoat(paint) {
  return [
    wake,
    line('M9-8V-29L22-12', paints.bark, 1.2),
    rect(-14, -20, 16, 13, paints.canvas),
    rect(-10, -17, 9, 4.5, paints.shutter),
    line('M-16-21H4', paint, 2.4),
    path('M-23-9Q2-7 25-13Q22-3 16 0H-19Z', paints.canvas),
    line('M-23-9Q2-7 25-13', paint, 3),
  ];
}

export function regatta(paint) {
  const dinghy = (x, y, sail) => [
    path(`M${x} ${y - 5}q2-17 15-27q-2 14 2 27Z`, sail),
    path(`M${x - 2} ${y - 3.5}h22l-3 3.5h-15Z`, paints.canvas),
  ];
  return [dinghy(-38, -6, paints.canvas), dinghy(22, -4, paints.canvas), dinghy(-9, 2, paint)];
}
