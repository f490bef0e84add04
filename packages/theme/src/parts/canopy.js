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

export function stripedCanopy(radius, stripe, cloth = colors.white) {
  const tips = ribTips(radius);
  const stripes = times(PANELS / 2, (n) => `M0,0L${tips[2 * n]}L${tips[2 * n + 1]}Z`);
  return [plainCanopy(radius, cloth), path(stripes.join(''), stripe)];
}

export function finial(radius) {
  return circle(0, 0, radius, colors.deep);
}
