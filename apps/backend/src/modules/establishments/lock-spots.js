import { sql } from 'kysely';
import { anyId } from '../../db/any-id.js';
import { compiledOnce } from '../../db/compiled-once.js';

// Whatever changes who may use a spot locks it first, and reads the clock only afterwards.
// Locks are taken in id order, so two such changes wait for each other and never deadlock.

const lock = compiledOnce(
  ({ spotIds, establishmentId }) => sql`
    select id, establishment_id, label, row from spots
    where ${spotIds ? sql`id = ${anyId(spotIds)}` : sql`establishment_id = ${establishmentId}`}
      and retired_at is null
    order by id
    for no key update`,
);

export const lockSpots = ({ db }, spotIds) => lock(db, { spotIds });

export const lockAllSpots = ({ db }, establishmentId) => lock(db, { establishmentId });
