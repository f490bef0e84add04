import { LIMITS } from '@battigia/rules';
import { inTransaction } from '../../db/database.js';
import { brokenRule, found } from '../../refusal.js';
import { lockProfile } from '../accounts/profile.js';
import { readListings } from './listing.js';

// A suspended establishment stays saved, and is back in the list when it is back on the network.
async function readListedIds(db, userId) {
  const rows = await db
    .selectFrom('favourites as f')
    .innerJoin('establishments as e', 'e.id', 'f.establishmentId')
    .select('e.id')
    .where('f.userId', '=', userId)
    .where('e.active', '=', true)
    .orderBy('e.sortName')
    .orderBy('e.id')
    .execute();
  return rows.map((row) => row.id);
}

export async function listFavourites(services, userId, { cursor, limit }) {
  const ids = await readListedIds(services.db, userId);
  const rest = ids.slice(ids.indexOf(cursor) + 1);
  const items = await readListings(services, rest.slice(0, limit));
  return { items, nextCursor: rest.length > limit ? rest[limit - 1] : null };
}

export function saveFavourite(services, userId, establishmentId) {
  return inTransaction(services, async ({ db, clock }) => {
    const listed = db.selectFrom('establishments').select('id').where('active', '=', true);
    found(await listed.where('id', '=', establishmentId).executeTakeFirst(), 'establishment');

    // The lock keeps saves that arrive together from passing the limit.
    await lockProfile({ db }, userId);
    const savedIds = await readListedIds(db, userId);
    if (savedIds.includes(establishmentId)) return;
    if (savedIds.length >= LIMITS.favourites) {
      throw brokenRule(
        'too_many_favourites',
        `An account keeps at most ${LIMITS.favourites} favourites`,
      );
    }

    const favourite = { userId, establishmentId, createdAt: clock.now() };
    await db.insertInto('favourites').values(favourite).execute();
  });
}

export async function removeFavourite({ db }, userId, establishmentId) {
  await db
    .deleteFrom('favourites')
    .where('userId', '=', userId)
    .where('establishmentId', '=', establishmentId)
    .execute();
}
