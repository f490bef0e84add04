import { daysBetween } from '@battigia/rules';
import { GUESTS } from './people.js';
import { isSpared } from './stories.js';

const STAY_LENGTHS = [1, 1, 1, 2, 2, 3, 4, 7];

/** Today is the busy day. The past was quieter, and the days ahead are still filling up. */
function demandOn(date, today) {
  const daysAhead = daysBetween(today, date);
  return daysAhead < 0 ? 0.6 : 0.88 ** daysAhead;
}

function chooseSpots(free, chance) {
  const spot = chance.pick(free);
  const neighbour = free.find(({ row, col }) => row === spot.row && col === spot.col + 1);
  return neighbour && chance.happens(0.15) ? [spot.label, neighbour.label] : [spot.label];
}

/** Sales to guests, until each day is as full as this beach should be. */
export function crowdSales({ beach, today, chance }, stock) {
  const freeOn = (date) => stock.freeOn(date).filter((offer) => !isSpared(beach, offer));
  const wantsMore = (date) => stock.soldShare(date) < beach.occupancy * demandOn(date, today);

  function sell(firstDate) {
    const labels = chooseSpots(freeOn(firstDate), chance);
    const wished = stock.dates
      .filter((date) => date >= firstDate)
      .slice(0, chance.pick(STAY_LENGTHS));
    const firstFull = wished.findIndex((date) => !wantsMore(date) || !stock.areFree(labels, date));
    const isAtDesk = firstDate <= today && chance.happens(0.2);
    return {
      customer: chance.pick(GUESTS),
      offers: stock.take(labels, firstFull < 0 ? wished : wished.slice(0, firstFull)),
      paidWith: isAtDesk ? chance.pick(['cash', 'card']) : 'online',
      changesPlans: !isAtDesk && chance.happens(0.05),
    };
  }

  const sales = [];
  for (const date of stock.dates) {
    while (wantsMore(date) && freeOn(date).length > 0) sales.push(sell(date));
  }
  return sales;
}
