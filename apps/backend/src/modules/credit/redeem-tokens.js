import { REDEEM_TOKEN_DURATION, after, qrText, standingOf } from '@battigia/rules';
import { inTransaction } from '../../db/database.js';
import { drawCode } from '../../draw-code.js';
import { found } from '../../refusal.js';
import { lockLedgers } from './lock-ledgers.js';

async function insertToken(tx, subscription) {
  const token = await tx.db
    .insertInto('redeemTokens')
    .values({
      ...drawCode(),
      subscriptionId: subscription.id,
      establishmentId: subscription.establishmentId,
      expiresAt: after(tx.clock.now(), REDEEM_TOKEN_DURATION),
    })
    .onConflict((conflict) => conflict.columns(['establishmentId', 'shortCode']).doNothing())
    .returningAll()
    .executeTakeFirst();
  return token ?? insertToken(tx, subscription);
}

export async function dropUnusedToken({ db }, subscriptionId) {
  await db
    .deleteFrom('redeemTokens')
    .where('subscriptionId', '=', subscriptionId)
    .where('used', 'is', false)
    .execute();
}

/** A new token ends the previous one. */
export function issueToken(services, subscription) {
  return inTransaction(services, async (tx) => {
    await lockLedgers(tx, [subscription.id]);
    await dropUnusedToken(tx, subscription.id);
    const token = await insertToken(tx, subscription);
    return { ...token, qr: qrText('credit', token) };
  });
}

/** The token that a scanned or typed code stands for at this establishment, used or not. */
export function findToken({ db }, establishmentId, { shortCode, qrToken }) {
  return db
    .selectFrom('redeemTokens')
    .select(['id', 'subscriptionId', 'expiresAt', 'used'])
    .where('establishmentId', '=', establishmentId)
    .where('shortCode', '=', shortCode)
    .$if(Boolean(qrToken), (query) => query.where('qrToken', '=', qrToken))
    .executeTakeFirst();
}

/** What became of a token. `owner` is the `userId` or `establishmentId` that it must belong to. */
export async function readRedemption({ db }, tokenId, owner) {
  const token = await db
    .selectFrom('redeemTokens as token')
    .innerJoin(
      (eb) =>
        eb
          .selectFrom('subscriptions')
          .select(['id', 'ledgerCents'])
          .where((on) => on.and(owner))
          .as('own'),
      (join) => join.onRef('own.id', '=', 'token.subscriptionId'),
    )
    .leftJoin('creditEntries as entry', 'entry.id', 'token.creditEntryId')
    .select(['used', 'amountCents', 'entry.createdAt as redeemedAt', 'redeemedBy', 'ledgerCents'])
    .where('token.id', '=', tokenId)
    .executeTakeFirst();
  return { ...found(token, 'code'), ...standingOf(token.ledgerCents) };
}
