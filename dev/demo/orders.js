import {
  HOLD_DURATION,
  MINUTE,
  SHORT_CODE_ALPHABET,
  SHORT_CODE_LENGTH,
  addDays,
  after,
  cancellationDeadline,
  hasPassed,
  instantAt,
  sumCents,
} from '@battigia/rules';
import { ownerOf } from './people.js';

const TOKEN_LENGTH = 26;

const gatewayId = (prefix, chance) =>
  `${prefix}_${chance.code(SHORT_CODE_ALPHABET, TOKEN_LENGTH).toLowerCase()}`;

function unusedShortCode({ chance, shortCodes }) {
  const code = chance.code(SHORT_CODE_ALPHABET, SHORT_CODE_LENGTH);
  if (shortCodes.has(code)) return unusedShortCode({ chance, shortCodes });
  shortCodes.add(code);
  return code;
}

/** In the daytime, a few days before the stay or on its first morning, and never in the future. */
function momentOfSale({ offers: [{ date }] }, { establishment, today, now, chance }) {
  const day = addDays(date < today ? date : today, -chance.between(0, 5));
  const minutes = chance.between(0, day === date ? 59 : 12 * 60);
  const on = (when) => after(instantAt(when, 8, establishment.timeZone), minutes * MINUTE);
  return hasPassed(on(day), now) ? on(day) : on(addDays(day, -1));
}

function orderRow(sale, round) {
  const { customer, offers, paidWith = 'online' } = sale;
  const createdAt = momentOfSale(sale, round);
  const atDesk = {
    customerName: customer.name,
    customerPhone: customer.phone,
    soldBy: ownerOf(round.beach).id,
  };
  return {
    id: round.chance.id(),
    establishmentId: round.establishment.id,
    ...(paidWith === 'online' ? { userId: customer.id } : atDesk),
    status: 'confirmed',
    totalCents: sumCents(offers.map((offer) => offer.priceCents)),
    creditPercent: round.establishment.creditPercent,
    paidWith,
    paidAt: createdAt,
    statusChangedAt: createdAt,
    expiresAt: after(createdAt, HOLD_DURATION),
    createdAt,
  };
}

function paymentRow({ id, establishmentId, totalCents, createdAt }, { establishment, chance }) {
  return {
    id: gatewayId('pay', chance),
    orderId: id,
    establishmentId,
    payoutAccount: establishment.payoutAccount,
    amountCents: totalCents,
    authorised: true,
    capturedCents: totalCents,
    createdAt,
  };
}

function bookingRow(offer, { order, payment }, round) {
  return {
    id: round.chance.id(),
    orderId: order.id,
    establishmentId: order.establishmentId,
    userId: order.userId,
    spotId: offer.id,
    date: offer.date,
    amountCents: offer.priceCents,
    status: 'confirmed',
    cancellableUntil: cancellationDeadline(offer.date, round.establishment.timeZone),
    paymentRef: payment?.id,
    source: offer.releasedDayId ? 'resale' : 'direct',
    subscriptionDayId: offer.releasedDayId,
    qrToken: round.chance.code(SHORT_CODE_ALPHABET, TOKEN_LENGTH),
    shortCode: unusedShortCode(round),
    createdAt: order.createdAt,
  };
}

function cancelIfInTime(rows, { now, chance }) {
  const { payment, bookings } = rows;
  const cancelledAt = after(payment.createdAt, chance.between(20, 120) * MINUTE);
  const refund = {
    id: chance.id(),
    paymentId: payment.id,
    establishmentId: payment.establishmentId,
    amountCents: payment.amountCents,
    status: 'done',
    gatewayId: gatewayId('ref', chance),
    attempts: 1,
    sentAt: cancelledAt,
    createdAt: cancelledAt,
  };
  if (cancelledAt > now || hasPassed(bookings[0].cancellableUntil, cancelledAt)) return rows;

  const cancellation = { status: 'cancelled', cancelledAt, refundId: refund.id };
  return {
    ...rows,
    refund,
    bookings: bookings.map((booking) => ({ ...booking, ...cancellation })),
  };
}

/** The rows that the server would have written for this sale. */
export function saleRows(sale, round) {
  const order = orderRow(sale, round);
  const payment = order.paidWith === 'online' ? paymentRow(order, round) : undefined;
  const bookings = sale.offers.map((offer) => bookingRow(offer, { order, payment }, round));
  const rows = { order, payment, bookings };
  const earnsNoCredit = bookings.every((booking) => booking.source === 'direct');
  return sale.changesPlans && earnsNoCredit ? cancelIfInTime(rows, round) : rows;
}
