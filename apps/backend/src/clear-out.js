import { DAY, HOUR, before } from '@battigia/rules';
import { KEY_LIFETIME } from './http/idempotency.js';
import { IDLE_LIMIT } from './modules/accounts/sessions.js';

// Each kind of row, the column that tells its age, and how long any rule still looks at it.
const KEPT = [
  ['signInCodes', 'createdAt', DAY],
  ['sessions', 'lastUsedAt', IDLE_LIMIT],
  ['idempotencyKeys', 'createdAt', KEY_LIFETIME],
  ['redeemTokens', 'expiresAt', DAY],
  ['wrongScans', 'createdAt', HOUR],
  ['gatewayEvents', 'createdAt', 7 * DAY],
  ['notifications', 'createdAt', 365 * DAY],
];

export async function clearOut({ db, clock }) {
  for (const [table, column, lifetime] of KEPT) {
    await db.deleteFrom(table).where(column, '<', before(clock.now(), lifetime)).execute();
  }
}
