import { readCode } from '@battigia/rules';
import { sql } from 'kysely';
import { inTransaction } from '../../db/database.js';
import { brokenRule } from '../../refusal.js';
import { codeNotValid } from '../accounts/scan-limit.js';
import { setArrived } from '../bookings/arrivals.js';
import { aboutBookings, lockOrder, pickBookings } from '../bookings/lock-order.js';
import { findToken } from '../credit/redeem-tokens.js';
import { logChange } from '../establishments/change-log.js';
import { selectDeskBookings } from './desk-bookings.js';
import { lockOwnOrder } from './lock-own-order.js';
import { takingsOf } from './takings.js';

async function findScanned(tx, { establishmentId }, text) {
  const code = readCode(text);
  if (!code) throw codeNotValid();

  const { rows } = await sql`
    select id, order_id from bookings
    where establishment_id = ${establishmentId} and short_code = ${code.shortCode}
      and qr_token = coalesce(${code.qrToken ?? null}, qr_token)
  `.execute(tx.db);
  if (rows[0]) return rows[0];

  const isCredit = code.kind === 'credit' || (await findToken(tx, establishmentId, code));
  throw isCredit ? brokenRule('credit_code', 'This is a credit code') : codeNotValid();
}

/** The code of any day of a stay stands for that spot's booking today, wherever it was moved. */
function bookingForToday({ bookings, today }, scannedId) {
  const scanned = bookings.find((booking) => booking.id === scannedId);
  const isSameStay = (booking) => booking.firstSpotId === scanned.firstSpotId;
  return bookings.find((booking) => booking.date === today && isSameStay(booking)) ?? scanned;
}

const turnAway = ({ id, orderId, spotLabel, date, checkedInAt }, code, message) =>
  brokenRule(code, message, { bookingId: id, orderId, spotLabel, date, checkedInAt });

function refuseUnlessForToday(booking, today) {
  const { status, date } = booking;
  if (status === 'cancelled') {
    throw turnAway(booking, 'booking_cancelled', 'This booking was cancelled');
  }
  if (status === 'held' || status === 'expired') {
    throw turnAway(booking, 'not_paid', 'This booking was not paid');
  }
  if (date !== today) throw turnAway(booking, 'wrong_day', `This booking is for ${date}`);
}

async function recordArrival(tx, staff, order, bookings, hasArrived) {
  await setArrived(tx, bookings, hasArrived);
  const action = hasArrived ? 'checked_in' : 'check_in_undone';
  await logChange(tx, staff, action, { subjectId: order.id, ...aboutBookings(bookings) });
}

/** Resolves to the booking, with the `companions` of its order that are still to arrive today. */
export function checkInByCode(services, staff, code) {
  return inTransaction(services, async (tx) => {
    const scanned = await findScanned(tx, staff, code);
    const order = await lockOrder(tx, scanned.orderId);
    const booking = bookingForToday(order, scanned.id);
    refuseUnlessForToday(booking, order.today);
    if (booking.status === 'checked_in') {
      throw turnAway(booking, 'already_checked_in', 'This booking is already checked in');
    }
    await recordArrival(tx, staff, order, [booking], true);

    const party = await selectDeskBookings(tx, staff.establishmentId)
      .where('orderId', '=', order.id)
      .execute();
    const companions = party.filter(
      ({ date, status }) => date === order.today && status === 'confirmed',
    );
    const dueCents = takingsOf(party).unpaidCents;
    return { ...party.find(({ id }) => id === booking.id), companions, dueCents };
  });
}

/** Checks bookings of one order in, or undoes that. Those that are so already are passed over. */
export async function markArrivals(tx, staff, orderId, { bookingIds, arrived }) {
  const order = await lockOwnOrder(tx, staff, orderId);
  const named = pickBookings(order, bookingIds);
  for (const booking of named) refuseUnlessForToday(booking, order.today);

  const changing = named.filter(({ status }) => status === (arrived ? 'confirmed' : 'checked_in'));
  if (changing.length > 0) await recordArrival(tx, staff, order, changing, arrived);
}
