import { cabin, lifebuoy, starfish } from '../parts/furniture.js';
import { furledParasol } from '../parts/parasols.js';
import { gull } from '../parts/weather.js';
import { circle, drawing, line, outlined, path, place } from '../svg.js';
import { colors } from '../tokens.js';
import { backdrop, groundShadow, smallSun } from './backdrop.js';
import { calendar, camera, envelope, heart, lostSignal, magnifier, ticket } from './objects.js';

const gulls = () => [
  place({ x: 34, y: 30 }, gull(colors.sea)),
  place({ x: 18, y: 44, scale: 0.7 }, gull(colors.sea)),
];

const onTheBeach = (...subject) => [
  backdrop(),
  smallSun(156, 30),
  gulls(),
  groundShadow(32),
  subject,
];

const ILLUSTRATIONS = {
  search: () =>
    onTheBeach(
      place({ x: 64, y: 119, turn: 15, scale: 0.8 }, starfish(colors.sun)),
      place({ x: 92, y: 62 }, magnifier()),
    ),
  bookings: () => onTheBeach(place({ x: 100, y: 78, turn: -9 }, ticket())),
  favourites: () =>
    onTheBeach(
      place({ x: 98, y: 78, turn: -8 }, [
        heart(colors.sun),
        line('M-29-10q-1-13 11-13', colors.sunSoft, 4),
      ]),
      place({ x: 144, y: 104, turn: 14, scale: 0.34 }, heart(colors.sea)),
    ),
  subscriptions: () => onTheBeach(place({ x: 100, y: 76, turn: -5 }, calendar())),
  inbox: () => onTheBeach(place({ x: 100, y: 78, turn: -5 }, envelope())),
  camera: () => onTheBeach(place({ x: 100, y: 80, turn: -6 }, camera())),
  offline: () => onTheBeach(place({ x: 100, y: 78, scale: 0.95 }, lostSignal())),
  failed: () =>
    onTheBeach(
      place({ x: 100, y: 76, turn: 18, scale: 2.1 }, [
        lifebuoy(colors.sun),
        [10, 20].map((radius) => circle(0, 0, radius, 'none', outlined(colors.deep, 1.2))),
      ]),
    ),
  closed: () => [
    backdrop(colors.sunSoft),
    path('M38 83a15 15 0 0 1 30 0Z', colors.sunOnDark),
    gulls(),
    groundShadow(42),
    place({ x: 119, y: 126, scale: 0.95 }, cabin(colors.sea)),
    place({ x: 73, y: 128, scale: 0.92 }, furledParasol(colors.sea)),
  ],
};

export function illustrationSvg(name) {
  return drawing(200, 150, ILLUSTRATIONS[name]());
}
