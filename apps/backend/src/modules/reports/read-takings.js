import { daysBetween, sumCents } from '@battigia/rules';
import { sql } from 'kysely';
import { selectDeskBookings } from '../desk/desk-bookings.js';
import { readWeek } from '../desk/read-week.js';
import { takingsOf } from '../desk/takings.js';
import { readEstablishment } from '../establishments/read-establishment.js';
import { readCreditByDay } from './read-credit.js';

const KINDS = ['date', 'status', 'paidWith', 'isPaid', 'source', 'refundStatus'];

/** The range's bookings, with those of one kind and date added up as if they were one. */
function readSales(services, establishmentId, { from, to }) {
  const sold = selectDeskBookings(services, establishmentId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .clearOrderBy();
  return services.db
    .selectFrom(sold.as('sold'))
    .select([...KINDS, sql`sum(amount_cents)`.as('amountCents')])
    .groupBy(KINDS)
    .execute();
}

function moneyOf(sales) {
  const among = (field, value) => takingsOf(sales.filter((sale) => sale[field] === value));
  return {
    ...takingsOf(sales),
    resaleCents: among('source', 'resale').takingsCents,
    owedRefundsCents: among('refundStatus', 'owed').refundsCents,
    pendingRefundsCents: among('refundStatus', 'pending').refundsCents,
    failedRefundsCents: among('refundStatus', 'failed').refundsCents,
  };
}

const creditOf = (days) => ({
  creditEarnedCents: sumCents(days.map((day) => day.earnedCents)),
  creditSpentCents: sumCents(days.map((day) => day.spentCents)),
});

async function readClosedDates({ db }, establishmentId) {
  const closures = await db
    .selectFrom('closures')
    .select('date')
    .where('establishmentId', '=', establishmentId)
    .execute();
  return closures.map(({ date }) => date);
}

/** Money counts on the date that it was paid for, as it does on that day's own page. */
export async function readTakings(services, staff, range) {
  const { id, seasonStart, seasonEnd } = await readEstablishment(
    services,
    staff.userId,
    staff.establishmentId,
  );
  const sales = await readSales(services, id, range);
  const credit = await readCreditByDay(services, id, range);
  const closedDates = await readClosedDates(services, id);
  const { days } = await readWeek(services, id, range.from, daysBetween(range.from, range.to) + 1);

  return {
    totals: { ...moneyOf(sales), ...creditOf(credit) },
    days: days.map((day) => {
      const onDay = ({ date }) => date === day.date;
      return {
        ...day,
        isOpen: day.date >= seasonStart && day.date <= seasonEnd && !closedDates.includes(day.date),
        ...moneyOf(sales.filter(onDay)),
        ...creditOf(credit.filter(onDay)),
      };
    }),
  };
}
