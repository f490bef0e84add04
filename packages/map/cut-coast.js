import { mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { feature } from 'topojson-client';

// Cuts Natural Earth's 3 MB of coast (public domain, from the package world-atlas) down to what a
// browser should load: every point around Italy, and fewer the further away.

const AREAS = [
  { south: 35, north: 46.5, west: 6, east: 19.5, stepDegrees: 0, decimals: 3 },
  { south: 27, north: 56, west: -19, east: 42, stepDegrees: 0.12, decimals: 2 },
  { south: -90, north: 90, west: -360, east: 360, stepDegrees: 1.2, decimals: 1 },
];
const ANTARCTIC_LATITUDE = -60;

const areaOf = ([lng, lat]) =>
  AREAS.find(
    ({ south, north, west, east }) => lat >= south && lat <= north && lng >= west && lng <= east,
  );

/** A ring that crosses the date line would otherwise be drawn back across the whole map. */
function keepInOnePiece(ring) {
  const crosses = ring.some(([lng], index) => Math.abs(lng - ring.at(index - 1)[0]) > 180);
  return crosses ? ring.map(([lng, lat]) => [lng < -90 ? lng + 360 : lng, lat]) : ring;
}

function thin(ring) {
  const kept = [ring[0]];
  for (const point of ring) {
    const [lng, lat] = kept.at(-1);
    if (Math.hypot(point[0] - lng, point[1] - lat) > areaOf(point).stepDegrees) kept.push(point);
  }
  return kept;
}

const toLatLng = (point) =>
  point.map((degrees) => Number(degrees.toFixed(areaOf(point).decimals))).reverse();

const atlas = createRequire(import.meta.url)('world-atlas/land-10m.json');
const [land] = feature(atlas, atlas.objects.land).features;
const shores = land.geometry.coordinates
  .flat()
  .filter(([[, lat]]) => lat > ANTARCTIC_LATITUDE)
  .map((ring) => thin(keepInOnePiece(ring)).map(toLatLng))
  .filter((ring) => ring.length > 3);

await mkdir(new URL('dist', import.meta.url), { recursive: true });
await writeFile(new URL('dist/coast.json', import.meta.url), JSON.stringify(shores));
