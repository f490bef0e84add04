import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { sql } from 'kysely';
import { createSettableClock } from '../clock.js';
import { prepareDemo } from '../launch/api.js';
import { caller, dayFromNow, moneyOf, ok, signIn } from '../scenario.js';
import { startTestStack } from './stack-setup.js';

const STARTS = {
  'on the first day': '2031-01-10T10:00:00Z',
  'a week later': '2031-01-17T19:00:00Z',
  'near the end of the season': '2031-04-20T08:00:00Z',
  'a year later, at night': '2032-04-20T22:30:00Z',
};

// Each query finds the rows that break its rule.
const RULES = {
  'an order costs what its bookings cost': sql`
    select o.id from orders o
    where total_cents is distinct from (select sum(amount_cents) from bookings where order_id = o.id)`,
  'a booking costs the day price': sql`
    select b.id from bookings b join spots s on s.id = b.spot_id
    where b.amount_cents <> s.day_price_cents`,
  'a desk sale has a phone number that rings nobody': sql`
    select id from orders
    where paid_with <> 'online' and coalesce(customer_phone, '') not like '+39 000 %'`,
  'a subscriber’s spot is sold only on a resold day': sql`
    select b.id from bookings b
    join subscriptions u on u.spot_id = b.spot_id and u.status = 'confirmed'
    left join released_days r on r.id = b.subscription_day_id and r.subscription_id = u.id
      and r.date = b.date and r.status = 'resold' and r.released_at < b.created_at
    where r.id is null`,
  'a resold day earns half its price': sql`
    select r.id from released_days r
    left join bookings b on b.subscription_day_id = r.id
    left join credit_entries c on c.booking_id = b.id and c.amount_cents = round(b.amount_cents / 2.0)
    where (r.status = 'resold') <> (c.id is not null)`,
  'credit is earned before it is spent': sql`
    select id from (
      select id, sum(case kind when 'earned' then amount_cents else -amount_cents end)
        over (partition by subscription_id order by seq) as balance
      from credit_entries
    ) ledger where balance < 0`,
};

const clock = createSettableClock();
clock.set(STARTS['on the first day']);
const stack = await startTestStack({ clock, prepare: prepareDemo });

const rowsOf = async (query) => (await query.execute(stack.db)).rows;

async function signInTraveller() {
  const desk = caller({ apiUrl: stack.deskUrl });
  const { token } = await ok(desk.post('/logins', { role: 'traveller' }));
  return caller(stack, token);
}

test('a restart on the same day changes no booking', async () => {
  const readBookings = () => rowsOf(sql`select id, status from bookings order by seq`);
  const earlier = await readBookings();
  await stack.restart();

  assert.deepEqual(await readBookings(), earlier);
});

for (const [when, instant] of Object.entries(STARTS)) {
  describe(`the demo data ${when}`, () => {
    before(async () => {
      clock.set(instant);
      await stack.restart();
    });

    test('keeps the rules of money and credit', async () => {
      for (const [rule, breaches] of Object.entries(RULES)) {
        assert.deepEqual(await rowsOf(breaches), [], rule);
      }
      const fromTheFuture = sql`
        select id from bookings
        where greatest(created_at, cancelled_at, checked_in_at) > ${clock.now()}`;
      assert.deepEqual(await rowsOf(fromTheFuture), []);
    });

    test('has on each payout account what was booked online', async () => {
      const beaches = await rowsOf(sql`
        select e.payout_account, sum(b.amount_cents) as captured_cents, 0 as authorised_cents,
          coalesce(sum(b.amount_cents) filter (where b.status = 'cancelled'), 0) as refunded_cents
        from bookings b
        join orders o on o.id = b.order_id and o.paid_with = 'online'
        join establishments e on e.id = b.establishment_id
        group by e.id`);

      assert.equal(beaches.length, 11);
      for (const { payoutAccount, ...money } of beaches) {
        assert.deepEqual(moneyOf(stack, { payoutAccount }), money);
      }
    });

    test('has free spots today, and a traveller with a past and a stay ahead', async () => {
      const traveller = await signInTraveller();
      const list = async (path) => (await ok(traveller.get(path))).items;
      const today = dayFromNow(stack, 0);
      const beaches = await list(`/establishments?date=${today}`);
      const beach = (name) => beaches.find((each) => each.name === name);
      const plan = `/establishments/${beach('Bagno Ponentino').id}/spots?date=${today}`;
      const spot = (await ok(traveller.get(plan))).spots.find(({ label }) => label === 'C4');

      assert.ok(beaches.length >= 11);
      assert.ok(beach('Lido delle Tamerici').freeSpots <= 4);
      assert.deepEqual([spot.state, spot.priceCents], ['free', 2500]);
      assert.equal((await list('/orders?when=upcoming')).length, 1);
      assert.ok((await list('/orders?when=past')).length >= 1);
    });
  });
}

test('a stay paid before a restart is refunded, and its refunds outlive the next one', async () => {
  const [order] = (await ok((await signInTraveller()).get('/orders?when=upcoming'))).items;
  const refunded = () => moneyOf(stack, { payoutAccount: 'pro_ponentino' }).refundedCents;
  const earlier = refunded();

  for (const days of [{ bookingIds: [order.bookings[0].id] }, {}]) {
    const traveller = await signInTraveller();
    await ok(traveller.post(`/orders/${order.id}/cancel`, days));
    await stack.app.jobs.drain();
    await stack.restart();
  }

  assert.equal(refunded() - earlier, 7500);
});

test('a database that holds other data gets no demo data', async () => {
  const other = await startTestStack();
  await signIn(other);
  await prepareDemo(other);

  assert.deepEqual(await other.db.selectFrom('establishments').select('id').execute(), []);
});
