import assert from 'node:assert/strict';
import { ok } from '@battigia/dev/scenario.js';

export const NO_MONEY = { capturedCents: 0, refundedCents: 0, authorisedCents: 0 };

/** Asserts that `actual` has each field of `expected`, whatever else it has. */
export function assertHas(actual, expected) {
  const fields = Object.keys(expected).map((field) => [field, actual[field]]);
  assert.deepEqual(Object.fromEntries(fields), expected);
}

export async function assertRefused(call, status, code, details) {
  const reply = await call;
  assertHas({ ...reply.body, status: reply.status }, { status, code, ...details });
}

/** How often each HTTP status came back: `{ 201: 1, 409: 99 }`. */
export function countStatuses(replies) {
  const counts = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

/** A spot as the beach plan shows it on a date. */
export async function onPlan(beach, label, date) {
  const { spots } = await ok(beach.owner.get(`/establishments/${beach.id}/spots?date=${date}`));
  return spots.find((spot) => spot.label === label);
}

/** Makes `count` calls at once. */
export const times = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

export async function latestNotification(account) {
  return (await ok(account.get('/notifications'))).items[0];
}
