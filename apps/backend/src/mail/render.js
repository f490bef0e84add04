import { readFileSync, readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { colors, radii, space } from '@battigia/theme';
import Mustache from 'mustache';
import { type } from './styles.js';

const FOLDER = new URL('./templates/', import.meta.url);

const TEMPLATES = Object.fromEntries(
  readdirSync(FOLDER).map((fileName) => [
    basename(fileName, '.mustache'),
    readFileSync(new URL(fileName, FOLDER), 'utf8'),
  ]),
);

const layoutTable = 'role="presentation" cellpadding="0" cellspacing="0" border="0"';

/** Templates escape all they are given, except in triple braces, which are for our own markup. */
export function renderHtml(template, content) {
  return Mustache.render(TEMPLATES[template], {
    colors,
    radii,
    space,
    type,
    layoutTable,
    ...content,
  });
}

export function lines(...texts) {
  return texts.filter(Boolean).join('\n');
}
