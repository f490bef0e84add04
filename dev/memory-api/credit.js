import { REDEEM_TOKEN_DURATION, after, hasPassed, readCode } from '@battigia/rules';
import { requireStaff } from './accounts.js';
import { Reply, found, refusal } from './replies.js';
import { addEntry, creditOf, newCode } from './store.js';
import { ownSubscription } from './subscriptions.js';

const UNUSED = { used: false, amountCents: null, redeemedAt: null, redeemedBy: null };

const balanceOf = ({ subscription }) => creditOf(subscription).balanceCents;

export function creditRoutes(store) {
  const tokenOf = ({ id }) => found(store.redeemTokens.find((token) => token.id === id));
  const redemptionOf = (token) => ({ ...token.use, balanceCents: balanceOf(token) });

  function usableToken({ account, body: { establishmentId, code } }) {
    requireStaff(account, establishmentId);
    const token = store.redeemTokens.find((each) => each.shortCode === readCode(code)?.shortCode);
    if (!token || token.use.used || hasPassed(token.expiresAt, store.now())) {
      throw refusal(422, 'code_not_valid');
    }
    return token;
  }

  return {
    'GET /credit/:id'({ account, params }) {
      const subscription = ownSubscription(store, account, params.id);
      return { ...creditOf(subscription), entries: subscription.entries, nextCursor: null };
    },

    'POST /redeem-tokens'({ account, body }) {
      const subscription = ownSubscription(store, account, body.subscriptionId);
      const expiresAt = after(store.now(), REDEEM_TOKEN_DURATION);
      const code = { ...newCode(store, 'credit'), id: store.newId('code'), expiresAt };
      const stands = (token) => token.use.used || token.subscription !== subscription;
      store.redeemTokens = [
        ...store.redeemTokens.filter(stands),
        { ...code, subscription, use: UNUSED },
      ];
      return new Reply(201, code);
    },

    'GET /redeem-tokens/:id'({ account, params }) {
      const token = tokenOf(params);
      ownSubscription(store, account, token.subscription.id);
      const { redeemedBy, ...redemption } = redemptionOf(token);
      return redemption;
    },

    'GET /establishments/:beachId/redeem-tokens/:id'({ account, params }) {
      requireStaff(account, params.beachId);
      return redemptionOf(tokenOf(params));
    },

    'POST /redeem/preview'(request) {
      const token = usableToken(request);
      return {
        tokenId: token.id,
        expiresAt: token.expiresAt,
        customerName: token.subscription.account.profile.displayName,
        spotLabel: token.subscription.spotLabel,
        balanceCents: balanceOf(token),
        cancellableCents: 0,
      };
    },

    'POST /redeem'(request) {
      const token = usableToken(request);
      const { amountCents } = request.body;
      const balanceCents = balanceOf(token);
      if (!Number.isInteger(amountCents) || amountCents < 1) {
        const problems = [{ field: 'amountCents', message: 'must be whole cents above 0' }];
        throw refusal(400, 'bad_request', { problems });
      }
      if (amountCents > balanceCents) throw refusal(422, 'balance_too_low', { balanceCents });

      addEntry(store, token.subscription, { kind: 'spent', amountCents });
      const redeemedBy = request.account.profile.id;
      token.use = { used: true, amountCents, redeemedAt: store.now(), redeemedBy };
      return { amountCents, balanceCents: balanceOf(token) };
    },
  };
}
