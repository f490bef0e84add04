import { creditResales } from './credit.js';
import { crowdSales } from './crowd.js';
import { saleRows } from './orders.js';
import { insertRows, oldestFirst } from './rows.js';
import { readStock } from './stock.js';
import { storySales } from './stories.js';

async function readShortCodes(db, { establishment }) {
  const rows = await db
    .selectFrom('bookings')
    .select('shortCode')
    .where('establishmentId', '=', establishment.id)
    .execute();
  return new Set(rows.map((row) => row.shortCode));
}

/** Written in bulk: one by one through the server, a thousand orders would hold up the start. */
export async function sellSpots(db, round) {
  const stock = await readStock(db, round);
  const shortCodes = await readShortCodes(db, round);
  const sales = [...storySales(round, stock), ...crowdSales(round, stock)];
  const rows = sales.map((sale) => saleRows(sale, { ...round, shortCodes }));
  const every = (part) => oldestFirst(rows.flatMap((sale) => sale[part] ?? []));

  const bookings = every('bookings');
  await insertRows(db, {
    orders: every('order'),
    payments: every('payment'),
    refunds: every('refund'),
    bookings,
  });
  await creditResales(db, round, bookings);
}
