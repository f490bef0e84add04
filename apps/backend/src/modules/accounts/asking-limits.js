import { DAY, MINUTE, SECOND, after, before } from '@battigia/rules';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import { Refusal } from '../../refusal.js';

const limitsPer = (by, what) => [
  { by, codes: 20, within: DAY, name: `20 codes a day for one ${what}` },
  { by, codes: 5, within: 15 * MINUTE, name: `5 codes in 15 minutes for one ${what}` },
];

const ASKING_LIMITS = [
  ...limitsPer('recipientHash', 'address or number'),
  ...limitsPer('addressHash', 'account'),
  // A whole beach may share one IP address.
  {
    by: 'ipHash',
    codes: 300,
    within: 15 * MINUTE,
    name: '300 codes in 15 minutes for one network',
  },
];

/** Whoever has one IPv6 address can use any other of its /64, so those count as one. */
export function networkOf(ip) {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}

/** `asker` has a hash for each column that a limit counts by. */
export async function refuseIfAskedTooOften({ db, clock }, asker) {
  // Requests that arrive together take turns, or each would find the limits unreached.
  for (const key of Object.values(asker)) {
    await sql`select pg_advisory_xact_lock(${key.readBigInt64BE()})`.execute(db);
  }

  const now = clock.now();
  for (const { by, codes, within, name } of ASKING_LIMITS) {
    const oldest = await db
      .selectFrom('signInCodes')
      .select('createdAt')
      .where(by, '=', asker[by])
      .where('createdAt', '>', before(now, within))
      // A clock that was wrongly ahead must not lock an address out.
      .where('createdAt', '<', after(now, within))
      .orderBy('createdAt', 'desc')
      .offset(codes - 1)
      .limit(1)
      .executeTakeFirst();
    if (!oldest) continue;

    const retryAfterSeconds = Math.ceil((after(oldest.createdAt, within) - now) / SECOND);
    throw new Refusal(429, 'too_many_requests', `The limit is ${name}`, { retryAfterSeconds });
  }
}
