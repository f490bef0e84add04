import { DAY, LIMITS, before } from '@battigia/rules';
import { sql } from 'kysely';
import { compiledOnce } from '../../db/compiled-once.js';
import { cuePlan } from '../../live/cues.js';
import { brokenRule } from '../../refusal.js';
import { lockProfile } from '../accounts/profile.js';
import { claimSpots, refuseIfPriceChanged } from './claim-spots.js';
import { beingPaid } from './end-holds.js';
import { insertOrder } from './insert-order.js';

const countUnpaid = compiledOnce(
  ({ userId, since, now }) => sql`
    select count(*) filter (where ${beingPaid(now)}) as live,
      count(*) filter (where not ${beingPaid(now)}) as lapsed
    from orders
    where user_id = ${userId} and status <> 'confirmed' and created_at > ${since}`,
);

async function refuseIfHoldingTooMuch({ db, clock }, userId) {
  const now = clock.now();
  const [{ live, lapsed }] = await countUnpaid(db, { userId, since: before(now, DAY), now });
  if (live >= LIMITS.liveHolds) {
    const message = `An account has at most ${LIMITS.liveHolds} holds at a time`;
    throw brokenRule('too_many_holds', message, { reason: 'live' });
  }
  if (lapsed >= LIMITS.lapsedHoldsPerDay) {
    const message = `An account may leave at most ${LIMITS.lapsedHoldsPerDay} holds unpaid in a day`;
    throw brokenRule('too_many_holds', message, { reason: 'lapsed' });
  }
}

/** Holds all the wanted spots and dates for ten minutes, or none of them. */
export async function holdSpots(tx, userId, { items, totalCents }) {
  // One account's holds take turns, or several at once could pass the limits together.
  await lockProfile(tx, userId);

  const claim = await claimSpots(tx, items, { buyerId: userId });
  refuseIfPriceChanged(claim, totalCents);
  await refuseIfHoldingTooMuch(tx, userId);
  for (const { date } of items) cuePlan(tx, { establishmentId: claim.establishmentId, date });
  return insertOrder(tx, claim, { userId });
}
