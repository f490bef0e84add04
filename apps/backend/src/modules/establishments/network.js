import { sql } from 'kysely';
import { newestFirst } from '../../db/pages.js';
import { cuePlan } from '../../live/cues.js';
import { found } from '../../refusal.js';
import { logChange } from './change-log.js';

export const NETWORK_STATUSES = ['waiting', 'active', 'suspended'];

const ownerEmails = sql`array(
  select p.email from manager_roles m join profiles p on p.id = m.user_id
  where m.establishment_id = e.id and m.role = 'owner'
  order by p.email
)`;

const spotCount = sql`(select count(*) from spots where establishment_id = e.id and retired_at is null)`;

// Unlike the travellers' search it forgives no typo, since its list is not ranked.
const hasWordsBeginning = (typed) => sql`(e.name_keys || e.town_keys) @@ (
  select string_agg(word || ':*', '&')::tsquery from string_to_table(search_text(${typed}), ' ') word
)`;

export function listNetwork({ db }, { q, status, ...page }) {
  const query = db
    .selectFrom('establishments as e')
    .select([
      'id',
      'name',
      'town',
      'address',
      'phone',
      'seasonStart',
      'seasonEnd',
      'payoutAccount',
      'createdAt',
      'networkStatus as status',
    ])
    .select([ownerEmails.as('ownerEmails'), spotCount.as('spots')])
    .$if(Boolean(status), (all) => all.where('networkStatus', '=', status))
    .$if(Boolean(q), (all) => all.where(hasWordsBeginning(q)));
  return newestFirst(query, 'establishments', { ...page, alias: 'e' });
}

/** Until the establishment is approved again. Bookings stand, and the desk carries on. */
export async function stopOnlineSales(tx, actor) {
  const suspended = await tx.db
    .updateTable('establishments')
    .set({ active: false })
    .where('id', '=', actor.establishmentId)
    .returning('id')
    .executeTakeFirst();
  found(suspended, 'establishment');
  await logChange(tx, actor, 'establishment_suspended');
  cuePlan(tx, actor);
}
