import { CURRENCY, MINUTE, after, hasPassed } from '@battigia/rules';

// A void during 3-D Secure does not reach the bank, so it waits until the payer has plainly left.
const THREE_D_SECURE_PATIENCE = 30 * MINUTE;

const ORDER_STATUSES = ['held', 'capturing', 'confirmed', 'expired'];

// What to do next, by the charge's state at the gateway and the order's status here. Money is
// captured only for a capturing order and voided only for an expired one. No order is both, and
// none comes back from expired, so any number of servers may follow this table at once.
// prettier-ignore
const STEPS = {
  //                   held       capturing  confirmed  expired
  missing:            ['wait',    'alert',   'alert',   'watch'],
  awaiting_card:      ['wait',    'wait',    'wait',    'void'],
  three_d_secure:     ['wait',    'wait',    'wait',    'wait'],
  left_at_the_bank:   ['wait',    'wait',    'wait',    'void'],
  processing:         ['wait',    'wait',    'wait',    'wait'],
  authorised:         ['reserve', 'capture', 'wait',    'void'],
  captured:           ['reserve', 'confirm', 'recheck', 'refund'],
  authorised_wrongly: ['refuse',  'refuse',  'alert',   'void'],
  captured_wrongly:   ['refuse',  'refuse',  'alert',   'refund'],
  failed:             ['refuse',  'refuse',  'alert',   'close'],
  voided:             ['refuse',  'refuse',  'alert',   'watch'],
  reversed:           ['refuse',  'refuse',  'alert',   'close'],
  irregular:          ['refuse',  'alert',   'alert',   'alert'],
  in_review:          ['alert',   'alert',   'alert',   'alert'],
};

/** This payment, this amount, this currency, this payout account, and nothing on top. */
export function isAsOrdered(charge, payment) {
  return (
    charge.id === payment.id &&
    charge.payoutAccount === payment.payoutAccount &&
    charge.currency === CURRENCY &&
    charge.amountCents === payment.amountCents &&
    charge.chargedCents === payment.amountCents &&
    (charge.state !== 'captured' || charge.capturedCents === payment.amountCents)
  );
}

function stateOf(charge, payment, now) {
  if (!charge) return 'missing';

  const isLongOver = hasPassed(after(payment.expiresAt, THREE_D_SECURE_PATIENCE), now);
  if (charge.state === 'three_d_secure' && isLongOver) return 'left_at_the_bank';

  // Without an amount, a capture can be neither confirmed nor refunded.
  if (charge.state === 'captured' && charge.capturedCents === 0) return 'irregular';

  const holdsMoney = charge.state === 'authorised' || charge.state === 'captured';
  return holdsMoney && !isAsOrdered(charge, payment) ? `${charge.state}_wrongly` : charge.state;
}

export function nextStep(payment, charge, now) {
  if (payment.orderStatus === 'held' && hasPassed(payment.expiresAt, now)) return 'expire';
  if (payment.orderStatus === 'held' && !payment.sellsOnline) return 'release';
  return STEPS[stateOf(charge, payment, now)][ORDER_STATUSES.indexOf(payment.orderStatus)];
}
