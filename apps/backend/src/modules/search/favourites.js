import { LIMITS } from '@battigia/rules';
import { inTransaction } from '../../db/database.js';
import { brokenRule, found } from '../../refusal.js';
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

export async function listFavourites(services, userId) {
  return readListings(services, await readListedIds(services.db, userId));
}

export function saveFavourite(services, userId, establishmentId) {
  return inTransaction(services, async ({ db, clock }) => {
    const listed = db.selectFrom('establishments').select('id').where('active', '=', true);
    found(await listed.where('id', '=', establishmentId).executeTakeFirst(), 'establishment');

    // The lock keeps saves that arrive together from passing the limit.
    const account = db.selectFrom('profiles').select('id').where('id', '=', userId);
    found(await account.forNoKeyUpdate().executeTakeFirst(), 'account');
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
