import { bellTower, cypress, house, stonePine } from '../../parts/landmarks.js';
import { PLASTERS, paints } from '../../parts/paints.js';
import { cloud } from '../../parts/weather.js';
import { line, mix, path, place, times } from '../../svg.js';
import { crags, farHills, haze, scatter, surf } from './terrain.js';

export function marblePeaks(scene) {
  const { lit, light } = scene;
  return [
    path('M0 0V-62l52-30l44 28l40-16l26 14l54-38l46 44l26-10L400 0Z', haze(scene, 0.75)),
    path('M216-104l-32 23l18-2l6 14l12-16l22 6ZM52-92L26-77l18 1l8 9l8-11l18 3Z', light.cloud),
    path('M0 0V-34Q60-58 130-36T250-32T380 0Z', mix(haze(scene, 1), lit(paints.scrub), 0.45)),
    path('M0 10V-12Q160-22 250-8T372 10Z', lit(paints.scrub)),
    scatter(stonePine(lit), [
      [40, 2, 0.6],
      [84, 0, 0.7],
      [176, 0, 0.62],
      [290, 6, 0.5],
    ]),
    times(3, (n) => place({ x: 214 + n * 19, y: 3, scale: 0.75 }, house(lit, PLASTERS[n]))),
    line('M0 10H372', light.sand, 4),
  ];
}

export function pinewood(scene) {
  const { lit, light } = scene;
  return [
    farHills(scene),
    path('M0 20V-4H250Q320 2 356 16Q200 24 0 20', light.sand),
    scatter(stonePine(lit), [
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

export function village(scene) {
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
    scatter(cypress(lit), [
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

export function volcano(scene) {
  const { lit, light } = scene;
  const slope = mix(lit(paints.shutter), haze(scene, 1), 0.55);
  return [
    path('M0 0V-22Q30-44 60-24T130 0ZM590 0q30-26 56-16t50 16Z', haze(scene, 0.6)),
    scatter(cloud(light.cloud), [
      [224, -82, 0.2],
      [207, -91, 0.32],
      [170, -97, 0.48],
    ]),
    path('M70 6Q170-26 214-80l14 4l14-4Q290-24 384 6Z', slope),
    crags('M228-76l14-4Q290-24 384 6H262L240-34l6-14Z'),
    path('M60 8Q130-22 180-14T280-16T392 8Z', mix(lit(paints.scrub), slope, 0.3)),
    scatter(house(lit, paints.canvas), [
      [196, 2, 0.42],
      [210, 4, 0.5],
      [226, 0, 0.42],
      [244, 4, 0.46],
      [296, 4, 0.4],
    ]),
    surf(56, 392, 8),
  ];
}
