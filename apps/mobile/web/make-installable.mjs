// Turns a web export into an app that can be added to the home screen and opens offline.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import config from '../app.config.js';

const ICON_SIZES = [192, 512];
const LARGEST_FILE_BYTES = 10 * 1024 * 1024;

const folder = process.argv[2];
const base = `${config.experiments.baseUrl}/`;
const iconFile = (size) => `icon-${size}.png`;

async function writeManifest() {
  const { name, orientation, web } = config;
  const manifest = {
    name,
    orientation,
    description: web.description,
    id: base,
    scope: base,
    start_url: base,
    display: 'standalone',
    theme_color: web.themeColor,
    background_color: web.backgroundColor,
    icons: ICON_SIZES.flatMap((size) =>
      ['any', 'maskable'].map((purpose) => ({
        src: iconFile(size),
        sizes: `${size}x${size}`,
        type: 'image/png',
        purpose,
      })),
    ),
  };
  await writeFile(join(folder, 'manifest.json'), JSON.stringify(manifest));
  for (const file of ICON_SIZES.map(iconFile)) {
    await copyFile(new URL(file, import.meta.url), join(folder, file));
  }
}

async function linkFromPage() {
  const page = join(folder, 'index.html');
  const links = [
    `<link rel="manifest" href="${base}manifest.json">`,
    `<link rel="apple-touch-icon" href="${base}${iconFile(ICON_SIZES[0])}">`,
  ];
  const html = await readFile(page, 'utf8');
  await writeFile(page, html.replace('</head>', `${links.join('')}</head>`));
}

// It keeps the exported files and nothing else, so no answer of the API passes through it.
async function writeServiceWorker() {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default would leave out the fonts, which are exported under node_modules.
    // The QR decoder is large, and only staff with a connection use it.
    // Paper brings a whole icon font, from which the app draws nothing.
    globIgnores: ['metadata.json', '**/*.map', '**/*.wasm', '**/MaterialCommunityIcons.*'],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    navigateFallback: 'index.html',
    clientsClaim: true,
    // A new build waits until the app is closed, so an open page never loses its own files.
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    swDest: join(folder, 'sw.js'),
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

await writeManifest();
await linkFromPage();
await writeServiceWorker();
