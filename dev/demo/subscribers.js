import { DEFAULT_TIME_ZONE, addDays, instantAt } from '@battigia/rules';
import { HOME_BEACH } from './beaches.js';
import { createChance } from './chance.js';
import { GUESTS, SUBSCRIBER, ownerOf } from './people.js';
import { livelyDates } from './season.js';
import { SUBSCRIBER_STORY, isSpared } from './stories.js';

const PENDING_REQUESTS = 3;
const RELEASED_DAYS_AGO = 25;

export function subscriptionRows(beach, { establishment, spots, today }) {
  const { id: establishmentId, seasonStart, seasonEnd, createdAt } = establishment;
  const chance = createChance(`subscribers of ${beach.key}`);
  const unclaimed = spots.filter((spot) => spot.soldOnline && !isSpared(beach, spot));
  const guests = [...GUESTS];

  const request = (holder = chance.draw(guests), spot = chance.draw(unclaimed)) => ({
    id: chance.id(),
    userId: holder.id,
    establishmentId,
    spotId: spot.id,
    number: String(100 + spots.indexOf(spot)),
    seasonStart,
    seasonEnd,
    status: 'pending',
    createdAt: instantAt(addDays(today, -1), chance.between(9, 21), DEFAULT_TIME_ZONE),
  });
  const requests = (length) => Array.from({ length }, () => request());
  const decision = { status: 'confirmed', decidedBy: ownerOf(beach).id, decidedAt: createdAt };
  const confirm = (subscription) => ({ ...subscription, ...decision, createdAt });

  const confirmed = requests(beach.subscribers).map(confirm);
  if (beach.key !== HOME_BEACH) return confirmed;

  const ownSpot = spots.find((spot) => spot.label === SUBSCRIBER_STORY.spotLabel);
  return [confirm(request(SUBSCRIBER, ownSpot)), ...confirmed, ...requests(PENDING_REQUESTS)];
}

function datesAway({ userId }, { today, chance }) {
  if (userId === SUBSCRIBER.id) {
    const { resoldDays, unsoldDays } = SUBSCRIBER_STORY;
    return [...resoldDays, ...unsoldDays].map((days) => addDays(today, days));
  }
  let isAway = false;
  return livelyDates(today).filter(() => {
    isAway = chance.happens(isAway ? 0.6 : 0.1);
    return isAway;
  });
}

/** Demo subscribers with no released day ahead release some, before and after today. */
export async function releaseDays(db, round) {
  const { establishment, today } = round;
  const awaySoon = db.selectFrom('releasedDays').select('subscriptionId').where('date', '>', today);
  const subscriptions = await db
    .selectFrom('subscriptions')
    .selectAll()
    .where((eb) => eb.and({ establishmentId: establishment.id, status: 'confirmed' }))
    .where('userId', 'in', [SUBSCRIBER.id, ...GUESTS.map((guest) => guest.id)])
    .where('id', 'not in', awaySoon)
    .orderBy('seq')
    .execute();

  const releasedAt = instantAt(addDays(today, -RELEASED_DAYS_AGO), 19, establishment.timeZone);
  const release = { establishmentId: establishment.id, status: 'released', releasedAt };
  const rows = subscriptions.flatMap((subscription) =>
    datesAway(subscription, round)
      .filter((date) => date >= subscription.seasonStart && date <= subscription.seasonEnd)
      .map((date) => ({
        ...release,
        id: round.chance.id(),
        subscriptionId: subscription.id,
        date,
      })),
  );
  if (rows.length === 0) return;

  await db
    .insertInto('releasedDays')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
