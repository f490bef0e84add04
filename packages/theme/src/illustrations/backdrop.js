import { circle, ellipse, line, mix, path } from '../svg.js';
import { colors } from '../tokens.js';

/** A round window on sky, sea and sand. What stands in front of it stands at y 128. */
export function backdrop(sky = colors.seaSoft) {
  return [
    path('M30.7 85A70 70 0 1 1 169.3 85Z', sky),
    path('M30.5 83H169.5A70 70 0 0 1 158.8 113H41.2A70 70 0 0 1 30.5 83', colors.shallows),
    path(
      'M36.8 105q16-7 32-1t32 0t32 0t30.4 1A70 70 0 0 1 36.8 105',
      mix(colors.sand, colors.boardwalk, 0.4),
    ),
    line('M38 104.5q15-6.5 30.8-.5t32 0t32 0t29.2 1', colors.white, 3),
  ];
}

export function groundShadow(reach) {
  return ellipse(100, 128, reach, 4.5, colors.sandInk, { opacity: 0.16 });
}

export function smallSun(x, y) {
  return [circle(x, y, 15, colors.sun, { opacity: 0.18 }), circle(x, y, 10, colors.sunOnDark)];
}
