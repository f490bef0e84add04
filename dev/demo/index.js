import { DAY, DEFAULT_TIME_ZONE, before, dateAt } from '@battigia/rules';
import { sql } from 'kysely';
import { checkGuestsIn } from './arrivals.js';
import { BEACHES, NEWCOMER } from './beaches.js';
import { createChance, demoId } from './chance.js';
import { establishmentRows } from './establishment.js';
import { logStaffWork } from './history.js';
import { TRAVELLER, profileRows } from './people.js';
import { insertRows } from './rows.js';
import { sellSpots } from './sales.js';
import { renewSeason } from './season.js';
import { releaseDays } from './subscribers.js';

const NETWORK_AGE = 60 * DAY;

async function readContents(db) {
  const { rows } = await sql`
    select to_regclass('demo.rounds') is not null as is_demo,
      not exists (select from profiles union all select from establishments) as is_empty
  `.execute(db);
  return rows[0];
}

async function foundNetwork(db, { today, now }) {
  const createdAt = before(now, NETWORK_AGE);
  await sql`create schema demo create table rounds (date date primary key)`.execute(db);
  await insertRows(db, { profiles: profileRows(createdAt) });
  const beaches = [...BEACHES, NEWCOMER].map((beach) =>
    establishmentRows(beach, { today, createdAt }),
  );
  for (const rows of await Promise.all(beaches)) await insertRows(db, rows);
}

async function hasPlans(db, person, today) {
  const upcoming = await db
    .selectFrom('bookings')
    .select('id')
    .where((eb) => eb.and({ userId: person.id, status: 'confirmed' }))
    .where('date', '>', today)
    .execute();
  return upcoming.length > 0;
}

/** At most once a day, so that a restart changes nothing that a developer is looking at. */
async function liven(db, { today, now }) {
  const earlierRounds = await db.selectFrom('demo.rounds').select('date').execute();
  if (earlierRounds.some(({ date }) => date >= today)) return;
  await insertRows(db, { 'demo.rounds': [{ date: today }] });

  const travellerHasPlans = await hasPlans(db, TRAVELLER, today);
  for (const beach of BEACHES) {
    const establishment = await db
      .selectFrom('establishments')
      .selectAll()
      .where('id', '=', demoId(beach.key))
      .executeTakeFirstOrThrow();
    const chance = createChance(`${beach.key}, round ${earlierRounds.length}`);
    const round = { beach, establishment, today, now, chance, travellerHasPlans };
    await renewSeason(db, round);
    await releaseDays(db, round);
    await sellSpots(db, round);
  }
  await checkGuestsIn(db, { today, now });
  await logStaffWork(db);
  await sql`analyze bookings, orders, payments, released_days, spots, subscriptions`.execute(db);
}

/**
 * Fills an empty database with the demo network. On a later day it adds the bookings that keep it
 * alive and deletes nothing. A database that holds other data is left alone.
 */
export function seedDemo({ db: database, clock }) {
  const now = clock.now();
  const moment = { now, today: dateAt(now, DEFAULT_TIME_ZONE) };
  return database.transaction().execute(async (db) => {
    const { isEmpty, isDemo } = await readContents(db);
    if (isEmpty) await foundNetwork(db, moment);
    if (isEmpty || isDemo) await liven(db, moment);
  });
}
