import { Refusal } from '../../refusal.js';

const REFUSAL_MESSAGES = {
  declined: 'The card was declined',
  insufficient_funds: 'The card has too little money on it',
  expired_card: 'The card has expired',
  incorrect_details: 'The card details were wrong',
  authentication_failed: 'The bank’s security check was not passed',
  wrong_amount: 'The bank approved another amount than the price, so it was not taken',
  not_completed: 'The payment was not completed',
};

/** Says why an order that has ended unpaid cannot be paid. */
export function refuseIfEnded({ status, endReason, refusalReason: reason }) {
  if (status !== 'expired') return;
  if (endReason === 'refused') {
    throw new Refusal(402, 'payment_refused', REFUSAL_MESSAGES[reason], { reason });
  }
  throw new Refusal(410, 'hold_expired', 'The hold has ended, and nothing was charged');
}
