import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { book, grid, openBeach, signIn } from '@battigia/dev/scenario.js';
import { datesFrom, formatShortCode } from '@battigia/rules';
import { startTestServer } from '../support/server.js';
import {
  assertNeverSays,
  assertSays,
  attachedCalendar,
  eventsOf,
  linksOf,
  newestMail,
  scanPictures,
} from './reading.js';

const [TODAY, DATE] = ['2027-07-10', '2027-07-14'];

const server = await startTestServer();
let beach, anna;

beforeEach(async () => {
  [beach, anna] = await Promise.all([openBeach(server), signIn(server)]);
});

async function confirm(traveller, spots, dates) {
  const order = await book(server, traveller, spots, dates);
  return { order, mail: await newestMail(server, traveller) };
}

test('the confirmation is a pass and a receipt', async () => {
  const { order, mail } = await confirm(anna, beach.spot('C4'), DATE);
  const [booking] = order.bookings;
  const passUrl = `${server.config.appUrl}/bookings/${order.id}`;

  assert.equal(mail.subject, `Your spot at ${beach.name} is booked`);
  assertSays(
    mail,
    `${beach.name} Lungomare 48, Viareggio`,
    'Spot C4 Wed 14 Jul Row 3 from the sea Umbrella + 2 loungers',
    formatShortCode(booking.shortCode),
    'Free cancellation Full refund until 18:00 on Tuesday 13 July.',
    'Paid by card on Saturday 10 July 2027',
    '€25.00 Booking and card fees',
    `Payment reference: ${server.gateway.payments().at(-1).id}`,
  );
  assert.match(mail.text, /Booking and card fees: None\nTotal: €25\.00/);
  assert.ok(mail.text.includes(passUrl));
  assert.deepEqual(linksOf(mail), [passUrl]);
  assert.deepEqual(scanPictures(mail), [booking.qr]);
});

test('it speaks the traveller’s language, in dates and money too', async () => {
  const giulia = await signIn(server, { language: 'it' });
  const { mail } = await confirm(giulia, beach.spot('C4'), DATE);

  assert.equal(mail.subject, `Il tuo posto da ${beach.name} è prenotato`);
  assertSays(
    mail,
    'Posto C4 · Mer 14 lug',
    '25,00 €',
    'Nessuna',
    'alle 18:00 di martedì 13 luglio',
  );
  assert.match(mail.html, /<html lang="it">/);
  assert.match(eventsOf(attachedCalendar(mail))[0].DESCRIPTION, /^Posto C4: 14 lug/);
});

test('days past their deadline are called not refundable', async () => {
  const { mail: today } = await confirm(anna, beach.spot('A1'), TODAY);
  assertSays(today, 'Not refundable');
  assertNeverSays(today, /full refund/i);

  const { mail: mixed } = await confirm(anna, beach.spot('A2'), [TODAY, DATE]);
  assertSays(mixed, 'Not refundable: 10 Jul', 'full refund until 18:00 on Tuesday 13 July');
});

test('the deadline and the day of payment follow the beach’s clocks', async () => {
  const far = await openBeach(server, { timeZone: 'Pacific/Honolulu' });
  const { mail } = await confirm(anna, far.spot('A1'), DATE);
  assertSays(mail, 'until 18:00 on Tuesday 13 July', 'Paid by card on Friday 9 July 2027');
});

test('six spots for 31 days take one QR code and one receipt row each', async () => {
  const spots = beach.spots.slice(0, 6);
  const { order, mail } = await confirm(anna, spots, datesFrom(DATE, '2027-08-13'));

  assert.equal(mail.subject, `Your spots at ${beach.name} are booked`);
  assert.deepEqual(
    scanPictures(mail),
    order.bookings.slice(0, 6).map((booking) => booking.qr),
  );
  assert.deepEqual(mail.text.match(/^.*€.*$/gm), [
    ...spots.map(({ label }) => `Spot ${label} · 14 Jul – 13 Aug (31 days × €25.00): €775.00`),
    'Total: €4,650.00',
  ]);
});

test('each spot is listed at its own price', async () => {
  const spots = grid({ rows: 2, cols: 1 }).map((spot) => ({
    ...spot,
    dayPriceCents: spot.row * 1025,
  }));
  const priced = await openBeach(server, { spots });
  const { mail } = await confirm(anna, priced.spots, [DATE, '2027-07-15', '2027-07-20']);

  assert.deepEqual(mail.text.match(/^.*€.*$/gm), [
    'Spot A1 · 14–15 Jul, 20 Jul (3 days × €10.25): €30.75',
    'Spot B1 · 14–15 Jul, 20 Jul (3 days × €20.50): €61.50',
    'Total: €92.25',
  ]);
});

test('any name stays text in the subject, the HTML and the calendar file', async () => {
  const name = '<b>x</b>; "Più", $& {{count}} $t(mail.footer) \\ ⛱';
  const odd = await openBeach(server, { name, address: '<i>Molo</i>' });
  const { mail } = await confirm(anna, odd.spot('A1'), DATE);

  assert.equal(mail.subject, `Your spot at ${name} is booked`);
  assertSays(mail, `${name} <i>Molo</i>, Viareggio`);
  assert.doesNotMatch(mail.html, /<[bi]>/);
  assert.equal(
    eventsOf(attachedCalendar(mail))[0].SUMMARY,
    '<b>x</b>\\; "Più"\\, $& {{count}} $t(mail.footer) \\\\ ⛱ · A1',
  );
});
