import { finial, plainCanopy, stripedCanopy } from './parts/canopy.js';
import { circle, drawing, line, outlined, place } from './svg.js';
import { colors } from './tokens.js';

const RADIUS = 18;

const shade = circle(1.2, 1.8, RADIUS - 0.5, colors.sandInk, { opacity: 0.2 });
const dashedRing = (fill, colour) =>
  circle(0, 0, 16.5, fill, { ...outlined(colour, 1.5), 'stroke-dasharray': '2.6 3.88' });

const solid = (cloth, mark) => [shade, plainCanopy(RADIUS, cloth), mark];
const striped = (stripe, cloth, mark) => [shade, stripedCanopy(RADIUS, stripe, cloth), mark];
const badge = (mark) => [circle(0, 0, 10, colors.white), mark];

const TICK = 'M-6.5 .5l4.5 4.5l8.5-9.5';
const CROSS = 'M-5-5l10 10m0-10l-10 10';
const CLOCK = 'M0-8.5a8.5 8.5 0 0 0 0 17a8.5 8.5 0 0 0 0-17M0-4.5V0l3.2 2.2';
const HOURGLASS = 'M-5-7.5h10v3l-10 9v3h10v-3l-10-9Z';
const PERSON = 'M0-5.8a2.7 2.7 0 0 0 0 5.4a2.7 2.7 0 0 0 0-5.4M-4.8 5.2a5.6 5.6 0 0 1 9.6 0';
const PRICE_TAG = 'M-7-7h7l8 8l-7 7l-8-8ZM-3-3h.1';
const BAR = 'M-7 0h14';

const LOOKS = {
  free: striped(colors.sea, colors.white, finial(2.2)),
  taken: [plainCanopy(RADIUS, colors.sandShade), line(CROSS, colors.sandInk, 2)],
  not_online: dashedRing('none', colors.sandLine),
  selected: [
    plainCanopy(RADIUS + 0.8, colors.sun, outlined(colors.deep, 2)),
    line(TICK, colors.deep, 2.8),
  ],
  vacant: striped(colors.outline, colors.white, finial(2.2)),
  paying: [dashedRing(colors.sunSoft, colors.sunInk), line(HOURGLASS, colors.sunInk, 1.8)],
  to_arrive: solid(colors.sea, line(CLOCK, colors.white, 1.9)),
  arrived: solid(colors.ok, line(TICK, colors.white, 2.4)),
  season: striped(colors.season, colors.seasonSoft, badge(line(PERSON, colors.season, 1.8))),
  released: solid(colors.sunOnDark, line(PRICE_TAG, colors.sunInk, 2)),
  blocked: [plainCanopy(RADIUS, colors.mute), line(BAR, colors.white, 3.4)],
};

/** A spot on a plan, seen from above. Each look is a handful of shapes: a plan draws hundreds. */
export function umbrellaSvg(look) {
  return drawing(40, 40, place({ x: 20, y: 20 }, LOOKS[look]));
}
