import { DAY } from '@battigia/rules';
import { sql } from 'kysely';
import { skipAhead } from './booking.js';

// A Saturday, 10:00 in Rome. The browsers keep the real time, so their clocks are always wrong.
const START = '2038-07-10T08:00:00Z';

/** Gives a journey an empty database and the same morning, whatever ran before it and when. */
export async function startAfresh({ app, db, clock }) {
  const tables = await db.introspection.getTables();
  const names = tables.filter(({ isView }) => !isView).map(({ name }) => sql.table(name));
  await sql`truncate ${sql.join(names)}`.execute(db);
  clock.set(START);
  app.jobs.start();
}

/** Ends all that a journey has set going, the gateway's planned events included. */
export async function windDown(stack) {
  const { app, gateway, inbox } = stack;
  gateway.clearFaults();
  inbox.setDown(false);
  skipAhead(stack, DAY);
  await gateway.idle();
  await app.jobs.pause();
}
