import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  bookableRange,
  calendarRange,
  datePageAround,
  dateRuns,
  datesFrom,
  dayOffer,
  daysBetween,
  formatDates,
  quoteStay,
  splitByRefund,
  sumCents,
  tallyPrices,
} from '../src/index.js';

const seeded = { seed: 815, numRuns: 200 };
const july = (day) => addDays('2027-06-30', day);

test('booking starts today or with the season, and ends with the season', () => {
  const rangeOn = (today) => bookableRange({ seasonStart: july(5), seasonEnd: july(20), today });

  assert.deepEqual(rangeOn(july(1)), { first: july(5), last: july(20) });
  assert.deepEqual(rangeOn(july(20)), { first: july(20), last: july(20) });
  assert.equal(rangeOn(july(21)), null);
});

test('a page of dates holds the chosen one and never leaves the season', () => {
  const property = fc.property(fc.nat(40), fc.nat(40), (daysBefore, daysAfter) => {
    const range = { first: july(-daysBefore), last: july(daysAfter) };
    const page = datePageAround(july(0), range, 5);
    assert.ok(page.includes(july(0)));
    assert.ok(page[0] >= range.first && page.at(-1) <= range.last);
    assert.equal(page.length, Math.min(5, daysBefore + daysAfter + 1));
  });
  fc.assert(property, seeded);
});

test('calendar, total and receipt all come to the sum of the day prices', () => {
  const anyPrice = fc.oneof(fc.constant(2500), fc.integer({ min: 100, max: 1_000_000 }));
  const anyStay = fc.array(fc.array(anyPrice, { minLength: 1, maxLength: 6 }), { maxLength: 31 });
  const property = fc.property(anyStay, (pricesByDay) => {
    const days = pricesByDay.map((prices, day) => ({
      date: july(day),
      offers: prices.map((priceCents, spotId) => ({ spotId, priceCents })),
    }));
    const expected = sumCents(pricesByDay.flat());
    const quote = quoteStay(days);
    assert.equal(quote.items.length, pricesByDay.flat().length);
    assert.equal(quote.totalCents, expected);
    assert.equal(sumCents(days.map((day) => dayOffer(day).priceCents)), expected);
    assert.equal(sumCents(tallyPrices(quote.prices).map((line) => line.totalCents)), expected);
  });
  fc.assert(property, seeded);
});

test('a day is free only when the beach is open and every spot is free', () => {
  const isFree = (dayState, ...states) =>
    dayOffer({ dayState, offers: states.map((state) => ({ state, priceCents: 2500 })) }).isFree;

  assert.equal(isFree('open', 'free', 'free'), true);
  assert.equal(isFree('open', 'free', 'taken'), false);
  assert.equal(isFree('closed', 'free'), false);
});

test('a day stops being refundable at its deadline exactly', () => {
  const days = [{ cancellableUntil: '2027-07-13T16:00:00Z' }];

  assert.deepEqual(splitByRefund(days, '2027-07-13T15:59:59Z'), { final: [], refundable: days });
  assert.deepEqual(splitByRefund(days, '2027-07-13T16:00:00Z'), { final: days, refundable: [] });
});

test('runs of dates cover just those dates, with a gap between any two', () => {
  const property = fc.property(fc.array(fc.nat(20).map(july)), (dates) => {
    const runs = dateRuns(dates);
    const covered = runs.flatMap(({ first, last }) => datesFrom(first, last));
    assert.deepEqual(covered, [...new Set(dates)].sort());
    assert.ok(runs.every(({ last }) => !dates.includes(addDays(last, 1))));
  });
  fc.assert(property, seeded);
});

test('dates are written as runs', () => {
  const dates = [14, 15, 16, 31, 32, 40].map(july);

  assert.equal(formatDates(dates, 'en'), '14–16 Jul, 31 Jul – 1 Aug, 9 Aug');
  assert.equal(formatDates(dates, 'it'), '14–16 lug, 31 lug – 1 ago, 9 ago');
});

test("a stay's calendar holds its dates, past ones too, and at most 366 days", () => {
  const property = fc.property(fc.nat(900), fc.nat(365), fc.nat(900), (start, length, today) => {
    const dates = [july(start), july(start + length)];
    const beach = { seasonStart: july(10), seasonEnd: july(800), today: july(today) };
    const { from, to } = calendarRange(dates, beach);
    assert.ok(from <= dates[0] && to >= dates[1]);
    assert.ok(daysBetween(from, to) < 366);
  });
  fc.assert(property, seeded);
});
