import { readFileSync } from 'node:fs';
import { sourceOf } from '../sources.js';

const SOURCES = ['apps/mobile/src/**/*.js', 'packages/app-kit/src/**/*.js', 'dev/app/*.js'];

const GLYPH_RULE = /\.mdi-([\w-]+)::before \{\s+content: "\\(\w+)"/g;
const QUOTED_WORD = /(?<=['"])[a-z][a-z\d-]*(?=['"])/g;
const ICON_NAME = /(?<=(?:[iI]con(?:=|: | = )|<Icon\s+name=)['"])[^'"]+/g;

export const ASSETS = new URL('../../apps/mobile/assets/', import.meta.url);

export const readFontPackage = (file) =>
  readFileSync(new URL(import.meta.resolve(`@mdi/font/${file}`)));

const findInSources = (pattern) => new Set(sourceOf(SOURCES).match(pattern));

/** The names that are plainly meant as icons, whether or not such an icon exists. */
export const iconsAskedFor = () => [...findInSources(ICON_NAME)];

/** Code points by name. Any quoted word may end up as an icon, so each that names one counts. */
export function glyphsInUse() {
  const words = findInSources(QUOTED_WORD);
  const rules = readFontPackage('css/materialdesignicons.css').toString().matchAll(GLYPH_RULE);
  const glyphs = [...rules].map(([, name, code]) => [name, parseInt(code, 16)]);
  return Object.fromEntries(glyphs.filter(([name]) => words.has(name)));
}
