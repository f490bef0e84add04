import { drawing, line } from './svg.js';
import { colors } from './tokens.js';

const ring = (x, y, r) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const dot = (x, y) => ring(x, y, 0.3);
const wave = (y) => `M3 ${y}q2.25-2 4.5 0t4.5 0t4.5 0t4.5 0`;

const STROKES = {
  bar: ['M4 4h16l-8 9z', 'M12 13v7M8 20h8'],
  restaurant: ['M5 3v5a3 3 0 0 0 6 0V3M8 3v18', 'M19 21V3c-3 1.5-4 6-4 11h4'],
  showers: [
    'M12 3v3M6 12a6 6 0 0 1 12 0z',
    ...[16, 20].flatMap((y) => [8, 12, 16].map((x) => dot(x, y))),
  ],
  cabins: ['M4 9l8-6 8 6M6 8v13h12V8', 'M10 21v-8h4v8'],
  parking: [
    'M7 3h10a4 4 0 0 1 4 4v10a4 4 0 0 1-4 4H7a4 4 0 0 1-4-4V7a4 4 0 0 1 4-4z',
    'M9.5 17V7H13a3 3 0 0 1 0 6H9.5',
  ],
  wifi: ['M3 9a13 13 0 0 1 18 0M6 12.5a8.7 8.7 0 0 1 12 0M9 16a4.4 4.4 0 0 1 6 0', dot(12, 19.5)],
  pool: ['M8 16V6a2 2 0 0 1 3.5-1.3M15 16V6a2 2 0 0 1 3.5-1.3M8 9h7M8 13h7', wave(20)],
  play_area: ['M3 21L5.5 4h13L21 21', 'M10 4v11M14 4v11M8.5 15h7'],
  dogs: [
    'M12 12c-2.5 0-5.5 4-5.5 6.3 0 3 3.5 1.4 5.5 1.4s5.5 1.6 5.5-1.4c0-2.3-3-6.3-5.5-6.3z',
    ring(4.5, 11, 1),
    ring(9, 6, 1.2),
    ring(15, 6, 1.2),
    ring(19.5, 11, 1),
  ],
  accessible: [ring(11, 4, 1), 'M11 8v6h6l2.5 6H21M11 10h5', 'M7.5 11a5.2 5.2 0 1 0 7 6.8'],
};

/** An amenity's line icon, viewBox 24x24. */
export const amenitySvg = (name, ink = colors.sea) =>
  drawing(24, 24, line(STROKES[name].join(''), ink, 1.8));
