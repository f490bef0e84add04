import { sql } from 'kysely';
import { selectDeskBookings, wasPaid } from '../desk/desk-bookings.js';
import { creditDate, creditEntries } from './read-credit.js';

// Rows are read a batch at a time, and no connection is held while the caller reads them.

const LEDGER_BATCH = 1000;

const localTime = (column) =>
  sql`to_char(${sql.ref(column)} at time zone e.time_zone, 'YYYY-MM-DD HH24:MI')`;

function paymentAndRefund(booking, words) {
  const payment = {
    date: booking.date,
    entry: words.entry.payment,
    customer: booking.customerName ?? words.deletedAccount,
    spot: booking.spotLabel,
    amount: booking.amountCents,
    paidWith: words.paidWith[booking.paidWith],
    source: words.source[booking.source],
    status: words.status.done,
    recordedAt: booking.paidOn,
    reference: booking.paymentRef ?? booking.orderId,
  };
  if (booking.status !== 'cancelled') return [payment];

  const refund = {
    ...payment,
    entry: words.entry.refund,
    amount: -booking.amountCents,
    paidWith: words.paidWith[booking.handedBackWith ?? booking.paidWith],
    status: words.status[booking.refundStatus],
    recordedAt: booking.handedBackOn ?? booking.cancelledOn,
  };
  return [payment, refund];
}

/** A row for each booking that was paid and each that was refunded. They add up to the takings. */
async function* takingsRows(services, establishmentId, { from, to }, words) {
  const { rows: days } = await sql`
    select distinct date from bookings
    where establishment_id = ${establishmentId} and date between ${from} and ${to}
    order by date
  `.execute(services.db);

  for (const { date } of days) {
    const bookings = await selectDeskBookings(services, establishmentId)
      .innerJoin('establishments as e', 'e.id', 'bookings.establishmentId')
      .select(['paymentRef', localTime('orders.paid_at').as('paidOn')])
      .select(localTime('bookings.cancelled_at').as('cancelledOn'))
      .select(['handedBackWith', localTime('bookings.handed_back_at').as('handedBackOn')])
      .where('date', '=', date)
      .where(wasPaid)
      .execute();
    yield bookings.flatMap((booking) => paymentAndRefund(booking, words));
  }
}

async function readLedgerAfter({ db }, establishmentId, { from, to }, { createdAt, seq }) {
  const { rows } = await sql`
    select c.seq, c.created_at::text, c.kind, c.amount_cents, ${creditDate} as date,
      ${localTime('c.created_at')} as recorded_at, s.label as spot, u.number,
      coalesce(u.holder_name, customer.display_name) as customer, taker.display_name as taken_by
    from ${creditEntries}
    join subscriptions u on u.id = c.subscription_id
    join spots s on s.id = u.spot_id
    left join profiles customer on customer.id = u.user_id
    left join profiles taker on taker.id = c.redeemed_by
    where c.establishment_id = ${establishmentId} and ${creditDate} between ${from} and ${to}
      and (c.created_at, c.seq) > (${createdAt}::timestamptz, ${seq})
    order by c.created_at, c.seq
    limit ${sql.lit(LEDGER_BATCH)}
  `.execute(db);
  return rows;
}

/** A row for each entry of the subscribers' ledgers. They add up to earned less spent. */
async function* creditRows(services, establishmentId, range, words) {
  let last = { createdAt: '-infinity', seq: 0 };
  while (last) {
    const entries = await readLedgerAfter(services, establishmentId, range, last);
    yield entries.map(({ kind, amountCents, ...entry }) => ({
      ...entry,
      entry: words.entry[amountCents < 0 ? 'reversed' : kind],
      customer: entry.customer ?? words.deletedAccount,
      amount: kind === 'spent' ? -amountCents : amountCents,
    }));
    last = entries[LEDGER_BATCH - 1];
  }
}

const FIRST_COLUMNS = ['date', 'entry', 'customer', 'spot', 'amount'];

export const EXPORTS = {
  takings: {
    summary: 'Export each payment and refund of the bookings dated in a range',
    columns: [...FIRST_COLUMNS, 'paidWith', 'source', 'status', 'recordedAt', 'reference'],
    readBatches: takingsRows,
  },
  credit: {
    summary: 'Export the credit earned and spent in a range',
    columns: [...FIRST_COLUMNS, 'number', 'recordedAt', 'takenBy'],
    readBatches: creditRows,
  },
};
