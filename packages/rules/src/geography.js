// A position is `{ lat, lng }`, and an area is `{ south, west, north, east }`, all in degrees.

const EARTH_RADIUS_KM = 6371;

// Squares of about two kilometres.
const COARSE_STEPS_PER_DEGREE = 50;

export const ITALY = { south: 36.5, west: 6.6, north: 46.2, east: 18.6 };

const radians = (degrees) => (degrees * Math.PI) / 180;
const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;
const within = (limit, degrees) => Math.max(-limit, Math.min(limit, degrees));

/** As the crow flies. */
export function distanceKm(from, to) {
  const narrowing = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat));
  const share = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, share)));
}

/** All that the server ever learns of where someone is. */
export function coarsePosition({ lat, lng }) {
  const round = (degrees) =>
    Math.round(degrees * COARSE_STEPS_PER_DEGREE) / COARSE_STEPS_PER_DEGREE;
  return { lat: round(lat), lng: round(lng) };
}

/**
 * Takes search results in the server's order, which starts from the coarse position, and orders them
 * from the exact one. With `hasMore` it keeps back those that a later page could still overtake, so
 * that the list only ever grows at its end.
 */
export function nearestFirst(found, position, { hasMore }) {
  const last = found.at(-1);
  const measured = found
    .map((beach) => ({ beach, km: distanceKm(position, beach) }))
    .sort((a, b) => a.beach.matchGrade - b.beach.matchGrade || a.km - b.km);
  if (!hasMore || !last) return measured.map(({ beach }) => beach);

  const centre = coarsePosition(position);
  const sureKm = distanceKm(centre, last) - distanceKm(centre, position);
  return measured
    .filter(({ beach, km }) => beach.matchGrade < last.matchGrade || km < sureKm)
    .map(({ beach }) => beach);
}

export const cornersOf = ({ south, west, north, east }) => [
  { lat: south, lng: west },
  { lat: north, lng: east },
];

/** The smallest area that holds the positions, and `margin` degrees on every side. */
export function areaAround(positions, margin = 0) {
  const [lats, lngs] = ['lat', 'lng'].map((axis) => positions.map((position) => position[axis]));
  return {
    south: Math.min(...lats) - margin,
    west: Math.min(...lngs) - margin,
    north: Math.max(...lats) + margin,
    east: Math.max(...lngs) + margin,
  };
}

const FINEST_STEP = 2 ** -14;

/** The side of squares that cut an area into at most `parts` each way. Panning does not change it. */
export function gridStep({ south, west, north, east }, parts) {
  const span = Math.max(north - south, east - west);
  return Math.max(FINEST_STEP, 2 ** Math.ceil(Math.log2(span / parts)));
}

/** A little more than `area`, in round figures, so that a small move of the map asks nothing new. */
export function roundedOut(area) {
  const step = gridStep(area, 8);
  const [down, up] = [Math.floor, Math.ceil].map((round) => (edge) => round(edge / step) * step);
  return {
    south: within(90, down(area.south)),
    west: within(180, down(area.west)),
    north: within(90, up(area.north)),
    east: within(180, up(area.east)),
  };
}
