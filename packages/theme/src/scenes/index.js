import { drawing, mix, place } from '../svg.js';
import { chanceFrom } from './chance.js';
import { COASTS } from './coasts/index.js';
import { HEIGHT, HORIZON, WIDTH } from './frame.js';
import { LIGHTS } from './palettes.js';
import { boat, sea } from './sea.js';
import { shore } from './shore.js';
import { sky } from './sky.js';

/** The same `seed` always gives the same beach. It is meant to be cropped to cover. */
export function beachSceneSvg(seed) {
  const chance = chanceFrom(seed);
  const light = chance.pick(Object.values(LIGHTS));
  const coast = chance.pick(COASTS);
  const facing = chance.pick([{}, { x: WIDTH, mirror: true }]);
  const scene = {
    chance,
    light,
    sunX: chance.between(430, 520),
    lit: (paint) => mix(paint, light.tint, light.strength),
  };
  const layers = [
    sky(scene),
    sea(scene),
    place({ y: HORIZON }, coast(scene)),
    boat(scene),
    shore(scene),
  ];
  return drawing(WIDTH, HEIGHT, place(facing, layers));
}
