import { cloud, gull } from '../parts/weather.js';
import { circle, line, mix, place, times, wash } from '../svg.js';
import { colors } from '../tokens.js';
import { HORIZON, WIDTH } from './frame.js';

function sun({ light, sunX }) {
  return [
    circle(sunX, light.sunY, 56, light.sun, { opacity: 0.16 }),
    circle(sunX, light.sunY, 39, light.sun, { opacity: 0.28 }),
    circle(sunX, light.sunY, 24, light.sun),
  ];
}

function streaks(colour, more) {
  return line('M-46-8H30M-14-16H52', colour, 8.5, more);
}

function clouds({ light, chance }) {
  const shape = chance.pick([cloud, cloud, streaks]);
  return [90, 370, 640].map((x) =>
    place(
      {
        x: x + chance.between(-30, 30),
        y: chance.between(78, 122),
        scale: chance.between(0.6, 1.05),
        mirror: chance.pick([true, false]),
      },
      shape(light.cloud, { opacity: 0.8 }),
    ),
  );
}

function gulls({ light, chance }) {
  const x = chance.pick([360, 560, 600]);
  return times(chance.pick([0, 2, 3]), (n) =>
    place(
      { x: x + n * 23, y: chance.between(104, 142), scale: 1 - n * 0.16 },
      gull(mix(light.tint, colors.deep, 0.5)),
    ),
  );
}

export function sky(scene) {
  return [wash(0, 0, WIDTH, HORIZON + 1, scene.light.sky), sun(scene), clouds(scene), gulls(scene)];
}
