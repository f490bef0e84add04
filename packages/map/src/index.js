import { ITALY, cornersOf } from '@battigia/rules';
import { colors } from '@battigia/theme';
import L from 'leaflet';
import coast from '../dist/coast.json';

export { L };

const COAST_CREDIT = 'Natural Earth';
const BENEATH_TILES = 150;

// Any closer, and the coast alone is one straight line.
const CLOSEST_ZOOM = { coast: 12, tiles: 19 };

// Leaflet takes a credit as HTML.
const asHtml = (text) =>
  Object.assign(document.createElement('span'), { textContent: text }).innerHTML;

/**
 * A Leaflet map of Italy in `element`. The coast is always drawn, beneath any tiles, so the map
 * still makes sense when they are not set up or do not load. Import this package lazily, along
 * with its `styles.css` or Leaflet's own. Further options go to Leaflet.
 */
export function createBaseMap(element, { mapTilesUrl, mapTilesCredit = '', ...options } = {}) {
  const maxZoom = CLOSEST_ZOOM[mapTilesUrl ? 'tiles' : 'coast'];
  const map = L.map(element, {
    minZoom: 3,
    maxZoom,
    zoomSnap: 0.5,
    zoomControl: false,
    ...options,
  });
  map.fitBounds(cornersOf(ITALY)).attributionControl.setPrefix(false);
  element.style.background = colors.shallows;

  map.createPane('coast').style.zIndex = BENEATH_TILES;
  L.polygon(coast, {
    renderer: L.canvas({ pane: 'coast', padding: 0.5 }),
    attribution: COAST_CREDIT,
    interactive: false,
    color: colors.white,
    weight: 2,
    fillColor: colors.sand,
    fillOpacity: 1,
  }).addTo(map);

  if (mapTilesUrl)
    L.tileLayer(mapTilesUrl, { maxZoom, attribution: asHtml(mapTilesCredit) }).addTo(map);
  return map;
}
