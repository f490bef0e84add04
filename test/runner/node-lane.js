// Loading the server takes longer than most test files do, so a lane runs many in one process.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe } from 'node:test';
import { pathToFileURL } from 'node:url';
import { globSync } from 'tinyglobby';

const TEST_FILES = '{packages,apps/backend,dev,bench}/**/test/**/*.test.js';

/** Of the lanes that ask for a file, only the first gets it. */
function claim(file) {
  try {
    mkdirSync(join(process.env.CLAIMS_FOLDER, encodeURIComponent(file)));
    return true;
  } catch (error) {
    if (error.code === 'EEXIST') return false;
    throw error;
  }
}

for (const file of globSync(TEST_FILES, { ignore: '**/node_modules/**' }).sort()) {
  if (claim(file)) await describe(file, () => import(pathToFileURL(file)));
}
