import { inTransaction } from '../../db/database.js';
import { findOrCreateProfile } from '../accounts/profile.js';
import { stopOnlineSales } from '../establishments/network.js';
import { findSolelyOwned, lastOwner, setRole } from '../establishments/staff.js';
import { notify } from '../notifications/notify.js';

/** For a sole owner with no successor. Nobody is left to receive guests, so online sales stop. */
export function handOverToOperator(services, user) {
  const email = services.config.operatorEmails.find((address) => address !== user.email);

  return inTransaction(services, async (tx) => {
    for (const { id: establishmentId } of await findSolelyOwned(tx, user.id)) {
      if (!email) throw lastOwner(establishmentId);
      const operatorId = await findOrCreateProfile(tx, { email, language: user.language });
      const owner = { userId: user.id, establishmentId };
      await setRole(tx, owner, operatorId, 'owner');
      await stopOnlineSales(tx, owner);
      await notify(tx, operatorId, 'beach_handed_over', { establishmentId });
    }
  });
}
