import { circle, line, mix, path, polygon, times } from '../svg.js';
import { colors } from '../tokens.js';
import { paints } from './paints.js';

// Umbrellas seen from the side, 120 wide and 112 high, standing on the origin.

const TOP = -106;
const RIM = -72;
const RIBS = [-60, -51, -34, -12, 12, 34, 51, 60];

const pole = line(`M0 0V${TOP}`, paints.wood, 3.2);
const knob = circle(0, TOP - 2, 3, paints.wood);
const darker = (cloth, share = 0.14) => mix(cloth, colors.deep, share);

function panel(left, right, cloth, more) {
  const down = `Q${left * 0.78} ${TOP + 2} ${left} ${RIM}`;
  return path(`M0 ${TOP}${down}H${right}Q${right * 0.78} ${TOP + 2} 0 ${TOP}Z`, cloth, more);
}

function flap(left, right, cloth) {
  return path(`M${left} ${RIM - 0.5}v3a${(right - left) / 2} 6 0 0 0 ${right - left} 0v-3Z`, cloth);
}

const eachPanel = (draw) => RIBS.slice(1).map((right, index) => draw(RIBS[index], right, index));
const shadedSide = panel(34, 60, colors.deep, { opacity: 0.1 });

export function stripedParasol(cloth) {
  const clothOf = (index) => (index % 2 ? cloth : paints.canvas);
  return [
    pole,
    knob,
    panel(-60, 60, cloth),
    eachPanel((left, right, index) => [
      flap(left, right, darker(clothOf(index + 1), 0.1)),
      index % 2 ? panel(left, right, paints.canvas) : [],
    ]),
    shadedSide,
  ];
}

export function trimmedParasol(cloth) {
  return [
    pole,
    knob,
    eachPanel((left, right) => flap(left, right, paints.canvas)),
    panel(-60, 60, cloth),
    panel(-51, -34, mix(cloth, colors.white, 0.22)),
    panel(-12, 12, mix(cloth, colors.white, 0.16)),
    shadedSide,
  ];
}

export function ringedParasol(cloth) {
  // Each ring is the dome cut short, so all of them follow its curve.
  const ring = (share, colour) => {
    const [bendX, bendY] = [47 * share, TOP + 2 * share];
    const x = 94 * share * (1 - share) + 60 * share ** 2;
    const y = TOP + 4 * share * (1 - share) + (RIM - TOP) * share ** 2;
    const hem = `Q0 ${y + 7 * share} ${x} ${y}`;
    return path(`M0 ${TOP}Q${-bendX} ${bendY} ${-x} ${y}${hem}Q${bendX} ${bendY} 0 ${TOP}`, colour);
  };
  return [
    pole,
    knob,
    path(`M-60 ${RIM}v6q60 8 120 0v-6Z`, darker(cloth)),
    [1, 0.89, 0.77, 0.63, 0.47].map((share, n) => ring(share, n % 2 ? paints.canvas : cloth)),
  ];
}

export function strawParasol() {
  const thatch = (reach, y, colour) => {
    const fringe = times(19, (n) => [reach * (n / 9 - 1), y + (n % 2) * 6]);
    return polygon([[0, TOP - 3], ...fringe], colour);
  };
  return [
    pole,
    thatch(62, RIM + 1, mix(paints.straw, paints.bark, 0.35)),
    thatch(47, RIM - 9, paints.straw),
    thatch(28, RIM - 21, mix(paints.straw, paints.canvas, 0.35)),
    knob,
  ];
}

export function furledParasol(cloth) {
  return [
    pole,
    knob,
    path(`M0 ${TOP}Q-14-76-7-56L-13-34Q0-28 13-34L7-56Q14-76 0 ${TOP}`, cloth),
    path(`M0 ${TOP}Q-5-76-2.5-56L-4.5-31h9L2.5-56Q5-76 0 ${TOP}`, paints.canvas),
    line('M-7-56H7', colors.sun, 4),
  ];
}
