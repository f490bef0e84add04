import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { globSync } from 'tinyglobby';

const ROOT = fileURLToPath(new URL('..', import.meta.url));

const find = (pattern) => globSync(pattern, { cwd: ROOT, absolute: true });
const readJson = (file) => JSON.parse(readFileSync(file));

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );

/** The contents of the files that match, as one string. */
export const sourceOf = (pattern) =>
  find(pattern)
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');

/** The texts of `apps/<app>`, by their whole key. */
export function textsOf(app, language) {
  const files = find(`apps/${app}/src/locales/${language}/*.json`);
  return Object.fromEntries(
    files.flatMap((file) => flatten(readJson(file), `${basename(file, '.json')}.`)),
  );
}

/** The texts that the phone app and the back office both have. */
export function sharedTexts(language) {
  const files = find(`packages/app-kit/src/*/${language}.json`);
  return Object.fromEntries(files.flatMap((file) => flatten(readJson(file))));
}
