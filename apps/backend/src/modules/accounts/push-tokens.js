import { inTransaction } from '../../db/database.js';

const NO_DEVICE = { pushToken: null, pushPlatform: null, pushSession: null };

/** Forgets the push token of the profiles whose columns equal `match`. */
export async function forgetPushToken({ db }, match) {
  await db
    .updateTable('profiles')
    .set(NO_DEVICE)
    .where((eb) => eb.and(match))
    .execute();
}

/** An account is pushed on the device that registered last, and a device serves one account. */
export function savePushToken(services, user, { token, platform }) {
  return inTransaction(services, async (tx) => {
    await forgetPushToken(tx, { pushToken: token });
    await tx.db
      .updateTable('profiles')
      .set({ pushToken: token, pushPlatform: platform, pushSession: user.tokenHash })
      .where('id', '=', user.id)
      .execute();
  });
}
