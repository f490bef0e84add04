import { finial, plainCanopy, stripedCanopy, valance } from './parts/canopy.js';
import { drawing, mix, path, place, wash } from './svg.js';
import { colors } from './tokens.js';

const RADIUS = 30;

function mark() {
  // The tinted flaps keep the mark round on a white ground.
  const flaps = [mix(colors.sunSoft, colors.sun, 0.2), mix(colors.sun, colors.danger, 0.2)];
  return [valance(RADIUS, flaps), stripedCanopy(RADIUS, colors.white, colors.sun), finial(3.4)];
}

export function logoSvg() {
  return drawing(64, 64, place({ x: 32, y: 32 }, mark()));
}

/** In one colour, as Android's status bar wants it. */
export function silhouetteSvg() {
  const rim = plainCanopy(RADIUS, 'none', { stroke: colors.white, 'stroke-width': 3 });
  return drawing(
    64,
    64,
    place({ x: 32, y: 32 }, [stripedCanopy(RADIUS, colors.white, 'none'), rim]),
  );
}

/** The mark, planted where the waves arrive. */
export function appIconSvg() {
  const below = (y) => `M0 ${y}q22-9 50-2t50-6V100H0Z`;
  return drawing(100, 100, [
    wash(100, 82, [colors.deep, colors.sea]),
    path(below(76), colors.shallows),
    path(below(89), colors.white),
    path(below(92), mix(colors.sand, colors.sunOnDark, 0.25)),
    place({ x: 50, y: 47, scale: 1.04 }, mark()),
  ]);
}
