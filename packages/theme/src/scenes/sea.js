import { fishingBoat, regatta, sailingBoat } from '../parts/boats.js';
import { paints } from '../parts/paints.js';
import { blend, line, path, place, times } from '../svg.js';
import { colors } from '../tokens.js';
import { HORIZON, WATERLINE, belowWave } from './frame.js';
import { WATERS } from './palettes.js';

const SWELLS = 10;

function ripples({ chance }) {
  const strokes = times(18, (n) => {
    const x = ((n * 7) % 18) * 40 + chance.between(-14, 14);
    return `M${x} ${HORIZON + 9 + n * 3.6}h${10 + n * 1.5}`;
  });
  return line(strokes.join(''), colors.white, 1.6, { opacity: 0.3 });
}

/** The lower the sun, the brighter its path on the water. */
function glitter({ light, sunX, chance }) {
  const strokes = times(8, (n) => {
    const reach = chance.between(16, 34) - n * 1.7;
    return `M${sunX - reach + chance.between(-6, 6)} ${HORIZON + 4 + n * 7}h${2 * reach}`;
  });
  return line(strokes.join(''), light.sun, 2.6, { opacity: (light.sunY / HORIZON) ** 3 });
}

/** Bands of water, each wider, wavier and paler than the one behind it. */
function swell({ chance, lit }) {
  const water = chance.pick(WATERS).map(lit);
  return times(SWELLS, (n) => {
    const y = HORIZON + (WATERLINE - HORIZON - 10) * (n / SWELLS) ** 1.25;
    const wave = { start: chance.between(-240, 0), y, height: n * 0.9 };
    return path(belowWave(wave), blend(water, n / SWELLS));
  });
}

export function sea(scene) {
  return [swell(scene), ripples(scene), glitter(scene)];
}

export function boat({ chance, sunX }) {
  const draw = chance.pick([sailingBoat, sailingBoat, fishingBoat, regatta]);
  const clearOfTheSun = sunX > 475 ? sunX - 72 : sunX + 76;
  return place(
    { x: clearOfTheSun, y: HORIZON + chance.between(20, 30), mirror: chance.pick([true, false]) },
    draw(chance.pick([paints.red, paints.lemon, colors.sun])),
  );
}
