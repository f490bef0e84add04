import { addDays } from '@battigia/rules';
import { HOME_BEACH } from './beaches.js';
import { GUESTS, TRAVELLER } from './people.js';

// What the dev desk's logins find when they sign in. Days are counted from today.

export const SUBSCRIBER_STORY = {
  spotLabel: 'B7',
  resoldDays: [-9, -8, -3, 2],
  unsoldDays: [-2, 3, 6, 7],
};

const TRAVELLER_STAYS = {
  gozzo: { spotLabel: 'B3', days: [-6] },
  [HOME_BEACH]: { spotLabel: 'D5', days: [4, 5, 6] },
};

/** Other guests keep off the logins' spots, and off C4 so that a €25 spot is always free. */
export function isSpared({ key }, { label }) {
  const atHome = key === HOME_BEACH ? ['C4', SUBSCRIBER_STORY.spotLabel] : [];
  return [...atHome, TRAVELLER_STAYS[key]?.spotLabel].includes(label);
}

function resales({ beach, today, chance }, stock) {
  if (beach.key !== HOME_BEACH) return [];
  return SUBSCRIBER_STORY.resoldDays.map((days) => ({
    customer: chance.pick(GUESTS),
    offers: stock.take([SUBSCRIBER_STORY.spotLabel], [addDays(today, days)]),
  }));
}

function travels({ beach, today, travellerHasPlans }, stock) {
  const stay = TRAVELLER_STAYS[beach.key];
  if (!stay || travellerHasPlans) return [];
  const dates = stay.days.map((days) => addDays(today, days));
  return [{ customer: TRAVELLER, offers: stock.take([stay.spotLabel], dates) }];
}

export function storySales(round, stock) {
  return [...resales(round, stock), ...travels(round, stock)].filter(
    ({ offers }) => offers.length > 0,
  );
}
