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
  return [345, 645].map((x) =>
    place(
      {
        x: x + chance.between(-20, 20),
        y: chance.between(94, 116),
        scale: chance.between(0.55, 0.9),
        mirror: chance.pick([true, false]),
      },
      shape(light.cloud, { opacity: 0.8 }),
    ),
  );
}

function gulls({ light, chance }) {
  const x = chance.pick([566, 600, 630]);
  return times(chance.pick([0, 2, 3]), (n) =>
    place(
      { x: x + n * 23, y: chance.between(124, 130) + (n % 2) * 14, scale: 1 - n * 0.16 },
      gull(mix(light.tint, colors.deep, 0.5)),
    ),
  );
}

export function sky(scene) {
  return [wash(WIDTH, HORIZON + 1, scene.light.sky), sun(scene), clouds(scene), gulls(scene)];
}
