import { areaAround, cornersOf, distanceKm } from '@battigia/rules';
import Supercluster from 'supercluster';

const TILE_SIZE = 256;
const PIN_SPACING = 54;
const WORLD = [-180, -90, 180, 90];

// Beaches this close are listed together, since zooming in would hardly part them.
const NEIGHBOURS_KM = 0.15;

const toPoint = (properties) => ({
  type: 'Feature',
  properties,
  geometry: { type: 'Point', coordinates: [properties.lng, properties.lat] },
});

function describe([lng, lat], members) {
  const beaches = members.filter((member) => member.id);
  const groups = members.filter((member) => !member.id);
  const area = areaAround([...beaches, ...groups.flatMap(cornersOf)]);
  const count = groups.reduce((sum, group) => sum + group.count, beaches.length);
  const isCounted = groups.length === 0;
  const areNeighbours = isCounted && distanceKm(...cornersOf(area)) < NEIGHBOURS_KM;
  return {
    key: `${lat} ${lng}`,
    lat,
    lng,
    area,
    count,
    isCounted,
    beaches: areNeighbours ? beaches : null,
  };
}

/**
 * Merges the server's pins and groups that would overlap on a map `width` wide that shows `view`.
 * A cluster `isCounted` when the free spots of all its beaches are known. One with `beaches` opens
 * them, and any other zooms to its `area`.
 */
export function clusterPins({ pins, groups }, view, width) {
  // Supercluster knows whole zoom levels only, so at level 0 the world gets its true size instead.
  const extent = Math.max(TILE_SIZE, (360 * width) / (view.east - view.west));
  const index = new Supercluster({ radius: PIN_SPACING, extent, maxZoom: 0 });

  return index
    .load([...groups, ...pins].map(toPoint))
    .getClusters(WORLD, 0)
    .map((point) => {
      const leaves = point.properties.cluster ? index.getLeaves(point.id, Infinity) : [point];
      return describe(
        point.geometry.coordinates,
        leaves.map((leaf) => leaf.properties),
      );
    });
}
