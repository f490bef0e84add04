import { circle, path, polygon, times } from '../svg.js';
import { colors } from '../tokens.js';

// An umbrella seen from above, centred on the origin.

const PANELS = 12;

function ribTips(radius) {
  return times(PANELS, (rib) => {
    const angle = ((rib - 0.5) / PANELS) * 2 * Math.PI;
    return [radius * Math.sin(angle), -radius * Math.cos(angle)];
  });
}

export function plainCanopy(radius, cloth, more) {
  return polygon(ribTips(radius), cloth, more);
}

function stripes(radius, colour) {
  const tips = ribTips(radius);
  return path(times(PANELS / 2, (n) => `M0,0L${tips[2 * n]}L${tips[2 * n + 1]}Z`).join(''), colour);
}

export function stripedCanopy(radius, stripe, cloth = colors.white) {
  return [plainCanopy(radius, cloth), stripes(radius, stripe)];
}

/** The flaps that hang from the rim, in the colours of `cloths` by turns. */
export function valance(radius, cloths) {
  const tips = ribTips(radius);
  const bend = radius * 0.42;
  return tips.map((tip, n) =>
    path(`M0,0L${tip}A${bend} ${bend} 0 0 1 ${tips[(n + 1) % PANELS]}Z`, cloths[n % 2]),
  );
}

export function finial(radius) {
  return circle(0, 0, radius, colors.deep);
}
