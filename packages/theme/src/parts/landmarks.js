import { circle, ellipse, line, mix, path, rect, times } from '../svg.js';
import { paints } from './paints.js';

// Each stands on the origin. `lit` turns a paint into its colour in the scene's light.

const sideShade = (d) => path(d, paints.shutter, { opacity: 0.16 });

export function stonePine(lit) {
  const sunlit = lit(mix(paints.pine, paints.scrub, 0.6));
  return [
    line('M0 0Q3-18 0-42M1.5-24L-12-41M1.5-27L13-41', lit(paints.bark), 2.6),
    ellipse(0, -44, 30, 7.5, lit(paints.pine)),
    ellipse(10, -50, 16, 7.5, lit(paints.pine)),
    ellipse(-7, -51, 19, 8, sunlit),
  ];
}

export function cypress(lit) {
  return path('M-3 0Q-9-14 0-38Q9-14 3 0Z', lit(paints.pine));
}

export function house(lit, plaster) {
  return [
    rect(-11, -24, 22, 30, lit(plaster)),
    sideShade('M6-24h5V6H6Z'),
    path('M-13-23l5-6H8l5 6Z', lit(paints.terracotta)),
    path('M-7-19h3v5h-3ZM0-19h3v5H0ZM-7-9h3v5h-3ZM0-9h3v5H0Z', lit(paints.shutter)),
  ];
}

export function bellTower(lit) {
  return [
    rect(-7, -46, 14, 46, lit(paints.canvas)),
    sideShade('M3-46h4V0H3Z'),
    path('M-9-45L0-61L9-45Z', lit(paints.terracotta)),
    rect(-3.5, -41, 5, 9, lit(paints.shutter), { rx: 2.5 }),
  ];
}

export function lighthouse(lit) {
  return [
    circle(0, -63, 15, paints.lemon, { opacity: 0.25 }),
    path('M-11 0L-6.5-57h13L11 0Z', lit(paints.canvas)),
    path('M-10.1-12l.9-11H9.2l.9 11ZM-8.3-35l.9-11H7.4l.9 11Z', lit(paints.red)),
    sideShade('M4 0L2.5-57h4L11 0Z'),
    rect(-4.5, -67, 9, 10, paints.lemon),
    path('M-8-66L0-75L8-66Z', lit(paints.red)),
    line('M-9-57H9', lit(paints.shutter), 2.4),
  ];
}

export function watchtower(lit) {
  const stone = lit(paints.stone);
  return [
    path('M-17 0l4-34l-3-4v-6h32v6l-3 4l4 34Z', stone),
    times(4, (merlon) => rect(-16 + merlon * 9, -49, 5, 6, stone)),
    sideShade('M6 0V-44H16v6l-3 4l4 34Z'),
    rect(-5, -28, 5, 9, lit(paints.shutter), { rx: 2.5 }),
  ];
}

/** The Adriatic's fishing hut on stilts, with its net held out over the water. */
export function trabocco(lit) {
  const timber = lit(paints.bark);
  const piles = times(7, (pile) => `M${-40 - pile * 22} -29V${-pile}`);
  return [
    line(`${piles.join('')}M-180-28H-20`, timber, 1.4),
    line('M-180-21H30M-22 0l3-21L2 1V-21L26 0l-3-21', timber, 2.2),
    line('M22-22V-70M22-24L92-50M22-24L66-58', timber, 1.6),
    line('M-16-44L22-70L92-50V-26M22-70L66-58L56-24', timber, 0.7),
    path('M56-24Q76 2 92-26Q74-19 56-24', paints.canvas, { opacity: 0.75 }),
    rect(-20, -43, 34, 21, lit(paints.canvas)),
    path('M-24-42l7-10H11l7 10Z', lit(paints.red)),
    path('M-14-37h7v15h-7ZM0-37h8v7H0Z', lit(paints.shutter)),
  ];
}
