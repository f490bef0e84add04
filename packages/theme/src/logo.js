import { finial, stripedCanopy } from './parts/canopy.js';
import { circle, drawing, path, place, wash } from './svg.js';
import { colors } from './tokens.js';

function mark() {
  // The hem keeps the mark round on a white ground.
  const hem = circle(0, 0, 32, colors.sun);
  return [hem, stripedCanopy(30, colors.sun), circle(0, 0, 6.5, colors.white), finial(4)];
}

export function logoSvg() {
  return drawing(64, 64, place({ x: 32, y: 32 }, mark()));
}

/** The mark, planted where the waves arrive. */
export function appIconSvg() {
  const below = (y) => `M0 ${y}q22-9 50-2t50-6V100H0Z`;
  return drawing(100, 100, [
    wash(0, 0, 100, 70, [colors.deep, colors.sea]),
    path(below(60), colors.shallows),
    path(below(68), colors.white),
    path(below(71.5), colors.sand),
    circle(52, 54, 32, colors.deep, { opacity: 0.22 }),
    place({ x: 50, y: 50 }, mark()),
  ]);
}
