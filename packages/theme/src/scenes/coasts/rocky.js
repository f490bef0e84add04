import {
  cypress,
  house,
  lighthouse,
  stonePine,
  trabocco,
  watchtower,
} from '../../parts/landmarks.js';
import { paints } from '../../parts/paints.js';
import { mix, path, place } from '../../svg.js';
import { crags, farHills, scatter, surf } from './terrain.js';

export function cape(scene) {
  const { lit } = scene;
  return [
    farHills(scene),
    place({ x: 232, y: -14, scale: 0.9 }, house(lit, paints.canvas)),
    place({ x: 262, y: -14, scale: 1.15 }, lighthouse(lit)),
    path('M0 16V-12L150-6l60-10h76l12 12l14 4l10 16ZM332 16l8-10l12 10Z', lit(paints.rock)),
    crags('M286-16l12 12l14 4l10 16H270ZM204-6l16 22h-34ZM90 0l16 16H72Z'),
    path('M0 0V-24Q70-30 130-14T214-18H284l4 5Q240-4 190-4T0 0', lit(paints.scrub)),
    scatter(stonePine(lit), [
      [44, -16, 0.8],
      [92, -12, 0.6],
    ]),
    surf(0, 356, 16),
  ];
}

export function fishingPier(scene) {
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

export function headland(scene) {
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
    scatter(cypress(lit), [
      [188, -38, 0.9],
      [174, -38, 0.7],
      [58, -48, 0.8],
    ]),
    place({ x: 110, y: -44, scale: 0.8 }, stonePine(lit)),
    surf(0, 342, 14),
  ];
}

export function seaStacks(scene) {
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
    scatter(stack, [
      [186, 14, 1.2],
      [346, 12, 0.45],
    ]),
    place({ x: 274, y: 16 }, arch),
    surf(0, 364, 15),
  ];
}
