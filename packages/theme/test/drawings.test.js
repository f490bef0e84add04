import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appIconSvg, beachSceneSvg, illustrationSvg, logoSvg, umbrellaSvg } from '../src/index.js';
import { chanceFrom } from '../src/scenes/chance.js';
import { CLOTHS, LIGHTS } from '../src/scenes/palettes.js';

const SEEDS = Array.from({ length: 300 }, (_, n) => `beach-${n}`);
const TRAVELLER_LOOKS = ['free', 'taken', 'not_online', 'selected'];
const STAFF_LOOKS = ['vacant', 'paying', 'to_arrive', 'arrived', 'season', 'released', 'blocked'];
const ILLUSTRATIONS = [
  'search',
  'bookings',
  'favourites',
  'subscriptions',
  'offline',
  'failed',
  'closed',
  'inbox',
  'camera',
];

const elementsOf = (svg) => svg.match(/(?<=<)\w+/g);

test('a seed always gives the same scene', () => {
  assert.deepEqual(SEEDS.map(beachSceneSvg), SEEDS.toReversed().map(beachSceneSvg).reverse());
});

test('different seeds give different scenes, in every light and cloth', () => {
  const scenes = SEEDS.map(beachSceneSvg);
  assert.equal(new Set(scenes).size, SEEDS.length);
  for (const colour of [...CLOTHS, ...Object.values(LIGHTS).map((light) => light.sand)]) {
    assert.ok(
      scenes.some((scene) => scene.includes(colour)),
      colour,
    );
  }
});

test('seeds that are nearly alike spread evenly over the choices', () => {
  const counts = [0, 0, 0];
  for (const seed of SEEDS) counts[chanceFrom(seed).pick([0, 1, 2])] += 1;
  assert.ok(
    counts.every((count) => count > 75 && count < 125),
    String(counts),
  );
});

test('every drawing is plain shapes that any renderer draws, with no id to clash', () => {
  const drawings = [
    ...[...SEEDS, '', '"><b>⛱'].map(beachSceneSvg),
    ...ILLUSTRATIONS.map(illustrationSvg),
    ...[...TRAVELLER_LOOKS, ...STAFF_LOOKS].map(umbrellaSvg),
    logoSvg(),
    appIconSvg(),
  ];
  for (const svg of drawings) assert.doesNotMatch(svg, /NaN|undefined|\de-\d| (id|style|class)=/);
  const elements = new Set(drawings.flatMap(elementsOf));
  assert.deepEqual(elements, new Set(['svg', 'g', 'path', 'rect', 'circle', 'ellipse']));
});

test('on each plan, umbrellas differ by shape as well as colour, and stay light', () => {
  for (const looks of [TRAVELLER_LOOKS, [...STAFF_LOOKS, 'selected']]) {
    const shapes = looks.map((look) => umbrellaSvg(look).replace(/#\w{6}/g, ''));
    assert.equal(new Set(shapes).size, looks.length);
    assert.ok(shapes.every((svg) => elementsOf(svg).length <= 7));
  }
});
