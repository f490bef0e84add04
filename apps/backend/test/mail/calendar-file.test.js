import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { book, ok, openBeach, signIn } from '@battigia/dev/scenario.js';
import { assertHas } from '../support/checks.js';
import { startTestServer } from '../support/server.js';
import { attachedCalendar, eventsOf, newestMail } from './reading.js';

const DATES = ['2027-07-14', '2027-07-30', '2027-07-31', '2027-08-01'];

const server = await startTestServer();
let beach, anna, order;

beforeEach(async () => {
  [beach, anna] = await Promise.all([openBeach(server), signIn(server)]);
  order = await book(server, anna, [beach.spot('A1'), beach.spot('A2')], DATES);
});

const fetchEvents = async () => eventsOf(await ok(anna.get(`/orders/${order.id}/calendar.ics`)));
const span = (event) => `${event['DTSTART;VALUE=DATE']} ${event['DTEND;VALUE=DATE']}`;

function cancelDays(...dates) {
  const bookingIds = order.bookings.filter(({ date }) => dates.includes(date)).map(({ id }) => id);
  return ok(anna.post(`/orders/${order.id}/cancel`, { bookingIds }));
}

test('each run of days is one all-day event at the beach, in the e-mail too', async () => {
  const events = await fetchEvents();

  assert.deepEqual(events.map(span), ['20270714 20270715', '20270730 20270802']);
  assertHas(events[0], {
    SUMMARY: `${beach.name} · A1\\, A2`,
    LOCATION: `${beach.name}\\, Lungomare 48\\, Viareggio`,
    GEO: '43.866;10.243',
    DTSTAMP: '20270710T080000Z',
  });
  assert.deepEqual(eventsOf(attachedCalendar(await newestMail(server, anna))), events);
});

test('a cancelled day splits its run', async () => {
  await cancelDays('2027-07-31');
  const events = await fetchEvents();

  assert.deepEqual(events.slice(1).map(span), ['20270730 20270731', '20270801 20270802']);
  assert.equal(new Set(events.map((event) => event.UID)).size, 3);
});

test('a shortened run keeps its uid, as a later version of the same event', async () => {
  const [, before] = await fetchEvents();
  await cancelDays('2027-07-14', '2027-07-30');
  const [after] = await fetchEvents();

  assert.equal(span(after), '20270731 20270802');
  assert.equal(after.UID, before.UID);
  assert.ok(Number(after.SEQUENCE) > Number(before.SEQUENCE));
});

test('a wholly cancelled order has no events', async () => {
  await cancelDays(...DATES);
  assert.deepEqual(await fetchEvents(), []);
});
