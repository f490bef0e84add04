// Cuts Material Design Icons (Apache 2.0) down to the icons that the phone app names.
import { writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { ASSETS, glyphsInUse, readFontPackage } from './icons.js';

const glyphs = glyphsInUse();
const wholeFont = readFontPackage('fonts/materialdesignicons-webfont.ttf');
const font = await subsetFont(wholeFont, String.fromCodePoint(...Object.values(glyphs)));

await writeFile(new URL('icons.ttf', ASSETS), font);
await writeFile(new URL('icons.json', ASSETS), `${JSON.stringify(glyphs, null, 2)}\n`);
