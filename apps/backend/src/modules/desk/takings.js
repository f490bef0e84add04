import { sumCents } from '@battigia/rules';

const totalOf = (bookings) => sumCents(bookings.map((booking) => booking.amountCents));

/** Takings are what was paid for bookings that still stand, so refunds are already left out. */
export function takingsOf(bookings) {
  const standing = bookings.filter((booking) => booking.status !== 'cancelled');
  const paidWith = (way) => totalOf(standing.filter((booking) => booking.paidWith === way));
  const refunded = bookings.filter((booking) => booking.status === 'cancelled' && booking.isPaid);
  return {
    takingsCents: totalOf(standing) - paidWith('later'),
    onlineCents: paidWith('online'),
    cashCents: paidWith('cash'),
    cardCents: paidWith('card'),
    unpaidCents: paidWith('later'),
    refundsCents: totalOf(refunded),
  };
}
