import {
  bellTower,
  cypress,
  house,
  lighthouse,
  stonePine,
  trabocco,
  watchtower,
} from '../parts/landmarks.js';
import { PLASTERS, paints } from '../parts/paints.js';
import { line, mix, path, place, times } from '../svg.js';
import { colors } from '../tokens.js';

// A coast reaches in from the left, with the horizon at y 0.

const haze = ({ light }, nearness) => mix(light.sky[2], mix(light.tint, colors.sea, 0.2), nearness);
const surf = (from, to, y) => line(`M${from} ${y}H${to}m8 0h9`, colors.white, 2, { opacity: 0.6 });
const crags = (d) => path(d, colors.deep, { opacity: 0.16 });
const grove = (tree, spots) => spots.map(([x, y, scale]) => place({ x, y, scale }, tree));

function farHills(scene) {
  return [
    path('M0 0V-74Q50-104 110-76T230-50T400 0Z', haze(scene, 0.45)),
    path('M0 0V-44Q70-70 140-42T310 0Z', haze(scene, 0.75)),
  ];
}

function headland(scene) {
  const { lit } = scene;
  return [
    farHills(scene),
    path('M0 14V-44L262-40l14 12l4 16l14 8l8 18ZM312 14l7-17l10 3l7 14Z', lit(paints.rock)),
    crags('M262-40l14 12l4 16l14 8l8 18H252l8-24ZM170-30l14 20l-4 24h-26ZM70-24l18 38H52Z'),
    path(
      'M0-16V-56Q60-70 130-52T240-47Q262-47 268-35Q230-24 190-29T100-20T0-16',
      lit(paints.scrub),
    ),
    place({ x: 226, y: -42 }, watchtower(lit)),
    grove(cypress(lit), [
      [188, -38, 0.9],
      [174, -38, 0.7],
      [58, -48, 0.8],
    ]),
    place({ x: 110, y: -44, scale: 0.8 }, stonePine(lit)),
    surf(0, 342, 14),
  ];
}

function pinewood(scene) {
  const { lit, light } = scene;
  return [
    farHills(scene),
    path('M0 20V-4H250Q320 2 356 16Q200 24 0 20', light.sand),
    grove(stonePine(lit), [
      [30, 0, 1.3],
      [84, -4, 0.9],
      [138, 0, 1.6],
      [222, 2, 1.35],
      [284, 6, 0.9],
    ]),
    path(
      'M0 10V-14q22-14 44-2q26-14 54 0q30-10 54 4q28-12 54 2q26-8 48 6q34-4 56 14Z',
      lit(paints.scrub),
    ),
    crags('M0 10V0q30-12 60 0q34-10 66 2q40-10 80 2q30-4 50 6Z'),
  ];
}

function village(scene) {
  const { lit, chance } = scene;
  const street = ({ from, y, houses }) => {
    const firstPlaster = chance.pick([0, 1, 2, 3]);
    return times(houses, (n) =>
      place(
        { x: from + n * 23, y: y + chance.between(-6, 2) },
        house(lit, PLASTERS[(firstPlaster + n) % PLASTERS.length]),
      ),
    );
  };
  return [
    farHills(scene),
    path('M0 10V-58Q90-92 180-60T322 10Z', lit(paints.scrub)),
    grove(cypress(lit), [
      [96, -56, 0.8],
      [52, -30, 0.9],
      [38, -26, 0.7],
    ]),
    place({ x: 222, y: -44 }, bellTower(lit)),
    street({ from: 128, y: -44, houses: 4 }),
    street({ from: 112, y: -22, houses: 7 }),
    street({ from: 84, y: 1, houses: 10 }),
    path('M0 16V2Q160-2 312 0l14 6l8 10Z', lit(paints.rock)),
    crags('M312 0l14 6l8 10H300ZM200 2l14 14h-30ZM80 3l16 13H66Z'),
    surf(0, 340, 16),
  ];
}

function cape(scene) {
  const { lit } = scene;
  return [
    farHills(scene),
    place({ x: 232, y: -14, scale: 0.9 }, house(lit, paints.canvas)),
    place({ x: 262, y: -14, scale: 1.15 }, lighthouse(lit)),
    path('M0 16V-12L150-6l60-10h76l12 12l14 4l10 16ZM332 16l8-10l12 10Z', lit(paints.rock)),
    crags('M286-16l12 12l14 4l10 16H270ZM204-6l16 22h-34ZM90 0l16 16H72Z'),
    path('M0 0V-24Q70-30 130-14T214-18H284l4 5Q240-4 190-4T0 0', lit(paints.scrub)),
    grove(stonePine(lit), [
      [44, -16, 0.8],
      [92, -12, 0.6],
    ]),
    surf(0, 356, 16),
  ];
}

function seaStacks(scene) {
  const rock = scene.lit(mix(paints.rock, paints.stone, 0.45));
  const scrub = scene.lit(paints.scrub);
  const stack = [
    path('M-30 0l7-42l9-26l14-10l13 14l6 30L30 0Z', rock),
    crags('M0-78l13 14l6 30L30 0H2l5-36Z'),
    path('M-16-63l2-6l14-11l11 13Q-2-69-16-63', scrub),
  ];
  const arch = [
    path('M-44 0l6-44l18-24l32-3l22 20L46 0H14Q12-32 0-32T-14 0Z', rock),
    crags('M12-71l22 20L46 0H22l-2-40Z'),
    path('M-26-59l5-11l33-3l11 11Q0-66-26-59', scrub),
  ];
  return [
    farHills(scene),
    path('M0 16V-84l70 8l26 20l8 36l22 36Z', rock),
    crags('M70-76l26 20l8 36l22 36H66l10-44Z'),
    path('M0-58V-90Q56-94 84-65Q40-70 0-58', scrub),
    grove(stack, [
      [186, 14, 1.2],
      [346, 12, 0.45],
    ]),
    place({ x: 274, y: 16 }, arch),
    surf(0, 364, 15),
  ];
}

function volcano(scene) {
  const { lit, light } = scene;
  const slope = mix(lit(paints.shutter), haze(scene, 1), 0.55);
  return [
    path('M0 0V-22Q30-44 60-24T130 0ZM590 0q30-26 56-16t50 16Z', haze(scene, 0.6)),
    path('M226-80q-10-16-34-16t-34-14q24-10 50-2t26 32Z', light.cloud, { opacity: 0.85 }),
    path('M70 6Q170-26 214-80l14 4l14-4Q290-24 384 6Z', slope),
    crags('M228-76l14-4Q290-24 384 6H262L240-34l6-14Z'),
    path('M60 8Q130-22 180-14T280-16T392 8Z', mix(lit(paints.scrub), slope, 0.3)),
    grove(house(lit, paints.canvas), [
      [196, 2, 0.42],
      [210, 4, 0.5],
      [226, 0, 0.42],
      [244, 4, 0.46],
      [296, 4, 0.4],
    ]),
    surf(56, 392, 8),
  ];
}

function marblePeaks(scene) {
  const { lit, light } = scene;
  return [
    path('M0 0V-62l52-30l44 28l40-16l26 14l54-38l46 44l26-10L400 0Z', haze(scene, 0.75)),
    path('M216-104l-32 23l18-2l6 14l12-16l22 6ZM52-92L26-77l18 1l8 9l8-11l18 3Z', light.cloud),
    path('M0 0V-34Q60-58 130-36T250-32T380 0Z', mix(haze(scene, 1), lit(paints.scrub), 0.45)),
    path('M0 10V-12Q160-22 250-8T372 10Z', lit(paints.scrub)),
    grove(stonePine(lit), [
      [40, 2, 0.6],
      [84, 0, 0.7],
      [176, 0, 0.62],
      [290, 6, 0.5],
    ]),
    times(3, (n) => place({ x: 214 + n * 19, y: 3, scale: 0.75 }, house(lit, PLASTERS[n]))),
    line('M0 10H372', light.sand, 4),
  ];
}

function fishingPier(scene) {
  const { lit } = scene;
  return [
    farHills(scene),
    place({ x: 250, y: 22, scale: 1.2 }, trabocco(lit)),
    path('M0 26V-22l70 8l18 16l20 8l12 16Z', lit(paints.rock)),
    crags('M70-14l18 16l20 8l12 16H60Z'),
    path('M0-4V-32Q50-34 78-8Q40-12 0-4', lit(paints.scrub)),
    place({ x: 34, y: -20 }, stonePine(lit)),
    surf(0, 124, 26),
    surf(214, 288, 24),
  ];
}

export const COASTS = [
  headland,
  pinewood,
  village,
  cape,
  seaStacks,
  volcano,
  marblePeaks,
  fishingPier,
];
