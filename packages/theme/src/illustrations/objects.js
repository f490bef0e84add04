import { finial, stripedCanopy } from '../parts/canopy.js';
import { circle, line, mix, outlined, path, place, rect, times } from '../svg.js';
import { colors } from '../tokens.js';

// Each is centred on the origin.

const edge = outlined(colors.deep, 2.5);

export function magnifier() {
  return [
    line('M22 22L34 34', colors.deep, 7),
    line('M34 34L54 54', colors.sun, 12),
    circle(0, 0, 33, colors.sand, outlined(colors.deep, 6)),
    stripedCanopy(22, colors.sea),
    finial(2.8),
  ];
}

export function ticket() {
  const eye = (x, y) => rect(x, y, 7, 7, 'none', outlined(colors.deep, 2.2));
  const side = 'v17a7 7 0 0 0 0 14v17';
  return [
    path(
      `M-48-30h96q6 0 6 6${side}q0 6-6 6h-96q-6 0-6-6V7a7 7 0 0 0 0-14v-17q0-6 6-6Z`,
      colors.white,
      edge,
    ),
    line('M9-23V25', colors.outline, 2, { 'stroke-dasharray': '3 5.5' }),
    place({ x: -19 }, [stripedCanopy(20, colors.sun, colors.sunSoft), finial(2.5)]),
    [eye(19, -10), eye(32, -10), eye(19, 3)],
    line('M32 3h3v4h4v3M32 10h.1', colors.deep, 2.2),
  ];
}

export function heart(colour) {
  return path('M0 38C-64-2-38-54 0-25C38-54 64-2 0 38Z', colour, edge);
}

export function calendar() {
  const day = (n) => {
    const [x, y] = [-31 + (n % 4) * 16.5, -11 + Math.floor(n / 4) * 15];
    return rect(x, y, 12.5, 11, n === 6 ? colors.sun : mix(colors.seaSoft, colors.sea, 0.12), {
      rx: 3,
    });
  };
  return [
    rect(-40, -38, 80, 78, colors.white, { rx: 9, ...edge }),
    path('M-40-19v-10q0-9 9-9h62q9 0 9 9v10Z', colors.sea, edge),
    line('M-20-44v12M20-44v12', colors.sun, 5),
    times(12, day),
  ];
}

export function envelope() {
  return [
    path('M-44-12L0-44L44-12V30H-44Z', colors.deep, edge),
    rect(-33, -42, 66, 62, colors.white, { rx: 5, ...edge }),
    place({ y: -17 }, [stripedCanopy(16, colors.sun, colors.sunSoft), finial(2)]),
    path('M-44-12L0 14L44-12V32q0 6-6 6h-76q-6 0-6-6Z', colors.sea, edge),
    line('M-41 35L-10 9M41 35L10 9', colors.deep, 2.5),
  ];
}

export function camera() {
  return [
    rect(-36, -35, 14, 9, colors.sun, { rx: 3 }),
    path('M-18-27l6-11h24l6 11Z', colors.deep, edge),
    rect(-46, -28, 92, 62, colors.sea, { rx: 11, ...edge }),
    circle(0, 3, 23, colors.white, edge),
    place({ y: 3 }, [stripedCanopy(17, colors.sun, colors.sunSoft), finial(5)]),
    circle(34, -16, 3.5, colors.white),
  ];
}

export function lostSignal() {
  const slash = 'M-16-15L16 19';
  return [
    path('M-34 30a21 21 0 0 1-3-42a31 31 0 0 1 60-7a25 25 0 1 1 9 49Z', colors.white, edge),
    line('M-21-3a30 30 0 0 1 42 0M-12 7a17 17 0 0 1 24 0M0 17h.1', colors.sea, 5.5),
    line(slash, colors.white, 10),
    line(slash, colors.sun, 5),
  ];
}
