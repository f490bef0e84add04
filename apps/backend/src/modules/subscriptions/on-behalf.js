import { brokenRule } from '../../refusal.js';
import { lockLedgers } from '../credit/lock-ledgers.js';
import { spendCredit } from '../credit/spend-credit.js';
import { logChange } from '../establishments/change-log.js';
import { releaseDays } from './release-days.js';

// What managers do for subscribers who ask at the desk. Each goes on the record.

export async function releaseOnBehalf(tx, staff, subscription, { dates, released }) {
  const days = await releaseDays(tx, subscription, { dates, released });
  const about = { subjectId: subscription.id, spotLabels: [subscription.spotLabel], dates };
  await logChange(tx, staff, released ? 'days_released' : 'days_taken_back', about);
  return days;
}

export async function redeemOnBehalf(tx, staff, subscription, { amountCents }) {
  if (!subscription.customerName) {
    throw brokenRule('credit_forfeited', 'This credit was given up when its account was deleted');
  }
  const [locked] = await lockLedgers(tx, [subscription.id]);
  return spendCredit(tx, staff, locked, amountCents);
}
