import { SECOND, after, formatDate } from '@battigia/rules';
import { sql } from 'kysely';
import pTimeout from 'p-timeout';
import { brokenRule, gatewayUnavailable } from '../../refusal.js';
import { refuseOrder } from '../bookings/end-holds.js';
import { CardProcessorError } from './card-processor.js';
import { findPaymentOfOrder, updatePayment } from './payment-rows.js';
import { raiseProblem } from './problems.js';
import { refuseIfEnded } from './unpaid-refusals.js';

// The app gives up after 15 seconds, and should hear the reason before it does.
const ANSWER_WITHIN = 12 * SECOND;
const FIRST_LOOK = 5 * SECOND;

async function recordAttempt(services, orderId) {
  const now = services.clock.now();
  await sql`
    insert into payments
      (id, order_id, establishment_id, payout_account, amount_cents, next_try_at, created_at)
    select ${services.cardProcessor.newPaymentId()}, o.id, e.id, e.payout_account, o.total_cents,
      ${after(now, FIRST_LOOK)}, ${now}
    from orders o join establishments e on e.id = o.establishment_id
    where o.id = ${orderId}
    on conflict (order_id) do nothing
  `.execute(services.db);
  return findPaymentOfOrder(services, orderId);
}

function describe({ bookings }, language) {
  const labels = new Set(bookings.map((booking) => booking.spotLabel));
  const ends = new Set([bookings[0].date, bookings.at(-1).date]);
  const dates = [...ends].map((date) => formatDate(date, language, 'dayMonth'));
  return `${[...labels].join(', ')} · ${dates.join(' - ')}`;
}

function openCharge({ cardProcessor, clock, config }, order, payment, language) {
  const opening = cardProcessor.openCharge({
    ...payment,
    language,
    sellerName: order.establishment.name,
    description: describe(order, language),
    secondsToPay: Math.ceil((order.expiresAt - clock.now()) / SECOND),
    returnUrl: `${config.publicUrl}/gateway/return/${order.id}`,
  });
  const message = new CardProcessorError('TimeoutError');
  return pTimeout(opening, { milliseconds: ANSWER_WITHIN, message });
}

async function explainFailure(services, payment, err) {
  if (!(err instanceof CardProcessorError)) return err;
  services.log.warn({ err, orderId: payment.orderId }, 'a card page could not be opened');
  if (!err.isFinal) {
    return gatewayUnavailable();
  }

  await refuseOrder(services, payment.orderId, 'not_completed');
  await raiseProblem(services, payment.id, 'payout_account_unusable', { detail: err.code });
  return brokenRule('payments_unavailable', 'This establishment cannot take cards at the moment');
}

/** The address of the order's card page. An order has one payment, however often this is asked. */
export async function checkOut(services, order, language) {
  refuseIfEnded(order);
  const payment = await recordAttempt(services, order.id);
  if (payment.cardPageUrl) return { url: payment.cardPageUrl };

  try {
    const { cardPageUrl } = await openCharge(services, order, payment, language);
    await updatePayment(services, payment.id, { cardPageUrl });
    return { url: cardPageUrl };
  } catch (error) {
    throw await explainFailure(services, payment, error);
  }
}
