import { mkdir, readFile, writeFile } from 'node:fs/promises';

// Metro warns of each local picture that a style sheet names. Leaflet's are for its stock marker
// and its switch of layers, which the app does not draw.
const PICTURE = /background-image: url\(images\/[^)]+\);/g;

const styles = await readFile(new URL(import.meta.resolve('leaflet/dist/leaflet.css')), 'utf8');

await mkdir(new URL('dist', import.meta.url), { recursive: true });
await writeFile(new URL('dist/styles.css', import.meta.url), styles.replaceAll(PICTURE, ''));
