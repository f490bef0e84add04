import assert from 'node:assert/strict';
import { test } from 'node:test';
import { colors } from '../src/index.js';

const PALE = ['white', 'bg', 'seaSoft', 'sunSoft', 'okSoft', 'dangerSoft', 'muteSoft', 'sand'];

const GROUNDS_OF_TEXT = {
  ink: PALE,
  mute: PALE,
  sea: PALE,
  deep: [...PALE, 'sun', 'shallows'],
  sunInk: ['white', 'bg', 'sunSoft', 'sunOnDark'],
  sandInk: ['white', 'sand'],
  ok: ['white', 'bg', 'okSoft'],
  danger: ['white', 'bg', 'dangerSoft'],
  season: ['white', 'bg'],
  white: ['sea', 'deep', 'ok', 'danger', 'season', 'ink', 'mute'],
  seaSoft: ['sea', 'deep'],
  sunOnDark: ['deep', 'ink'],
};

function luminance(colour) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(colour.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

for (const [text, grounds] of Object.entries(GROUNDS_OF_TEXT)) {
  test(`${text} text reaches 4.5:1 on its grounds`, () => {
    for (const ground of grounds) {
      const ratio = contrast(colors[text], colors[ground]);
      assert.ok(ratio >= 4.5, `${ratio.toFixed(2)} on ${ground}`);
    }
  });
}
