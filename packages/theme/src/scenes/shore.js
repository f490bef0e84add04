import { cabin, deckchair, lifebuoy, lounger, starfish } from '../parts/furniture.js';
import { paints } from '../parts/paints.js';
import { ringedParasol, strawParasol, stripedParasol, trimmedParasol } from '../parts/parasols.js';
import { ellipse, line, mix, path, place, times } from '../svg.js';
import { colors } from '../tokens.js';
import { HEIGHT, WATERLINE, WIDTH, belowWave } from './frame.js';
import { CLOTHS } from './palettes.js';

const PARASOLS = [
  stripedParasol,
  stripedParasol,
  stripedParasol,
  ringedParasol,
  ringedParasol,
  trimmedParasol,
  strawParasol,
];

const shadow = (reach) => ellipse(-8, 0, reach, 7, paints.wood, { opacity: 0.2 });
const backRow = (spot, xs) => xs.map((x) => place({ x, y: 290, scale: 0.56 }, spot));
const frontRow = (spot, xs) => xs.map((x) => place({ x, y: 334 }, spot));

function sand({ light, chance }) {
  const start = chance.between(-280, 0);
  const below = (y) => belowWave({ start, y, height: 13 });
  const grains = times(26, () => `M${chance.between(0, WIDTH)} ${chance.between(296, HEIGHT)}h2`);
  return [
    path(below(WATERLINE - 12), colors.white, { opacity: 0.28 }),
    path(below(WATERLINE - 3), colors.white),
    path(below(WATERLINE + 2), mix(light.sand, paints.wood, 0.13)),
    path(below(WATERLINE + 11), light.sand),
    line(grains.join(''), paints.wood, 1.8, { opacity: 0.22 }),
    place({ x: chance.pick([220, 260, 480]), y: 372, turn: 20 }, starfish(paints.terracotta)),
  ];
}

function rows({ spot }) {
  return [backRow(spot, [30, 250, 470, 690]), frontRow(spot, [140, 360, 580])];
}

function boardwalk({ spot }) {
  const planks = times(11, (n) => {
    const [y, reach] = [279 + n * 6 + n ** 2 * 0.52, 11 + n * 1.7 + n ** 2 * 0.15];
    const [depth, flare] = [4.8 + n * 0.92, 1.4 + n * 0.26];
    return `M${360 - reach} ${y}h${2 * reach}l${flare} ${depth}H${360 - reach - flare}Z`;
  });
  return [
    path(planks.join(''), mix(colors.boardwalk, paints.wood, 0.3)),
    backRow(spot, [150, 570]),
    frontRow(spot, [52, 248, 472, 668]),
  ];
}

function cabins({ spot, cloth }) {
  return [
    backRow(spot, [75, 290, 505]),
    frontRow(spot, [182, 398]),
    frontRow([shadow(34), cabin(cloth)], [596, 660, 724]),
    place({ x: 568, y: 324, scale: 0.6 }, lifebuoy(paints.red)),
  ];
}

export function shore(scene) {
  const { chance } = scene;
  const cloth = chance.pick(CLOTHS);
  const seat = chance.pick([lounger, deckchair])(cloth);
  const spot = [
    shadow(60),
    place({ x: -34, y: 1 }, seat),
    place({ x: 34, y: 1, mirror: true }, seat),
    chance.pick(PARASOLS)(cloth),
  ];
  return [sand(scene), chance.pick([rows, boardwalk, cabins])({ spot, cloth })];
}
