import { line, mix, path, place } from '../../svg.js';
import { colors } from '../../tokens.js';

// A coast reaches in from the left, with the horizon at y 0.

export const haze = ({ light }, nearness) =>
  mix(light.sky[2], mix(light.tint, colors.sea, 0.2), nearness);

export const surf = (from, to, y) =>
  line(`M${from} ${y}H${to}m8 0h9`, colors.white, 2, { opacity: 0.6 });

export const crags = (d) => path(d, colors.deep, { opacity: 0.16 });

export const scatter = (tree, spots) => spots.map(([x, y, scale]) => place({ x, y, scale }, tree));

export function farHills(scene) {
  return [
    path('M0 0V-74Q50-104 110-76T230-50T400 0Z', haze(scene, 0.45)),
    path('M0 0V-44Q70-70 140-42T310 0Z', haze(scene, 0.75)),
  ];
}
