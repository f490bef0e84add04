// Fails when a production export holds anything from dev/. Run it after the builds.
import { readFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { TEST_CARDS } from '@battigia/dev/gateway/test-cards.js';
import { LOGINS } from '@battigia/dev/logins.js';
import { globSync } from 'tinyglobby';
import { ROOT } from './runner/suites.js';

const EXPORTS = {
  'Browser app': 'apps/mobile/dist',
  'iOS app': 'apps/mobile/dist-native/_expo/static/js/ios',
  'Android app': 'apps/mobile/dist-native/_expo/static/js/android',
  'Back office': 'apps/backoffice/dist',
};

const OWN_CODE = /^apps\/\w+\/src\//;
const DOES_NOT_SHIP = /^(dev|test|bench|(apps|packages)\/[\w-]+\/test)\//;

const TELLTALES = [
  ...TEST_CARDS.flatMap(({ number }) => [number, number.match(/\d{4}/g).join(' ')]),
  ...Object.values(LOGINS).map(({ email }) => email),
];

const read = (file) => readFileSync(file, 'utf8');
const find = (folder, pattern) => globSync(pattern, { cwd: join(ROOT, folder), absolute: true });

// Metro writes a source's path from the repository's root, and Vite from the map's folder.
const sourcesOf = (map) =>
  JSON.parse(read(map)).sources.map((source) =>
    relative(ROOT, join(source.startsWith('/') ? ROOT : dirname(map), source)),
  );

function problemsOf(folder) {
  const sources = find(folder, '**/*.js.map').flatMap(sourcesOf);
  if (!sources.some((source) => OWN_CODE.test(source))) {
    return [`${folder} has no source map that lists the app’s files. Build it first.`];
  }
  const bundles = find(folder, '**/*.{js,html,json}').map(read).join('\n');
  return [
    ...sources.filter((source) => DOES_NOT_SHIP.test(source)),
    ...TELLTALES.filter((text) => bundles.includes(text)),
  ].map((found) => `holds ${found}`);
}

for (const [name, folder] of Object.entries(EXPORTS)) {
  const problems = problemsOf(folder);
  console.log(`${name}: ${problems.join('; ') || 'nothing from dev/'}`);
  if (problems.length > 0) process.exitCode = 1;
}
