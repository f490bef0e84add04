import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import {
  findOrCreateProfile,
  updateProfile,
} from '@battigia/backend/src/modules/accounts/profile.js';
import { startSession } from '@battigia/backend/src/modules/accounts/sessions.js';
import { DEFAULT_TIME_ZONE, addDays, dateAt, rowLetters, sumCents } from '@battigia/rules';

// Steps that tests take on a running stack, as its users would over HTTP.

export const PAYING_CARD = '4242424242424242';

const uniqueWord = () => randomUUID().slice(0, 8);

/** Calls the API as the holder of `token`. Each call resolves to `{ status, body, headers }`. */
export function caller({ apiUrl }, token) {
  const call = (method) => async (path, body, headers) => {
    const isForm = body instanceof FormData;
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(!isForm && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: isForm ? body : JSON.stringify(body),
      redirect: 'manual',
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const answer = await (isJson ? response.json() : response.text());
    return { status: response.status, body: answer, headers: response.headers };
  };
  function upload(path, bytes, fileName = 'upload') {
    const form = new FormData();
    form.set('file', new Blob([bytes]), fileName);
    return call('POST')(path, form);
  }
  const methods = ['get', 'post', 'put', 'patch', 'delete'];
  const calls = methods.map((method) => [method, call(method.toUpperCase())]);
  return { ...Object.fromEntries(calls), upload };
}

/** The body of a call that has to succeed. */
export async function ok(call) {
  const { status, body } = await call;
  assert.ok(status < 300, `The API answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** The date `days` after today, on the stack's clock. */
export function dayFromNow({ clock }, days) {
  return addDays(dateAt(clock.now(), DEFAULT_TIME_ZONE), days);
}

/** A signed-in account, with its profile, its token and the calls of `caller`. */
export async function signIn(stack, details = {}) {
  const { email = `${uniqueWord()}@battigia.test`, name = 'Anna Rossi', language = 'en' } = details;
  const userId = await findOrCreateProfile(stack, { email, language });
  const profile = await updateProfile(stack, userId, { displayName: name });
  const token = await startSession(stack, userId);
  return { ...profile, token, ...caller(stack, token) };
}

export function signInOperator(stack) {
  return signIn(stack, { email: stack.config.operatorEmails[0], name: 'Network operator' });
}

/** A layout labelled A1, A2 … from the sea, all sold online. */
export function grid({ rows = 3, cols = 8, dayPriceCents = 2500 } = {}) {
  return Array.from({ length: rows * cols }, (_, index) => {
    const [row, col] = [Math.floor(index / cols) + 1, (index % cols) + 1];
    return { label: rowLetters(row) + col, row, col, loungers: 2, dayPriceCents, soldOnline: true };
  });
}

/** An approved beach in season. `beach.spot('A1')` finds a spot, and `beach.owner` can call. */
export async function openBeach(
  stack,
  { spots = grid(), approved = true, owner, ...changes } = {},
) {
  owner ??= await signIn(stack, { name: 'Marco Bianchi' });
  const details = {
    name: `Bagno ${uniqueWord()}`,
    town: 'Viareggio',
    address: 'Lungomare 48',
    lat: 43.866,
    lng: 10.243,
    seasonStart: dayFromNow(stack, -30),
    seasonEnd: dayFromNow(stack, 60),
    ...changes,
  };
  const { id } = await ok(owner.post('/establishments', details));
  const layout = await ok(owner.put(`/establishments/${id}/layout`, { spots }));

  const payoutAccount = `pro_${uniqueWord()}`;
  if (approved) {
    const operator = await signInOperator(stack);
    await ok(operator.post(`/establishments/${id}/approval`, { payoutAccount }));
  }
  const spot = (label) => layout.spots.find((each) => each.label === label);
  return { ...details, id, owner, payoutAccount, spots: layout.spots, spot };
}

/** The body that asks for each of the spots on each of the dates, at their own prices. */
export function wanting(spots, dates) {
  const pairs = [spots].flat().flatMap((spot) => [dates].flat().map((date) => ({ spot, date })));
  return {
    items: pairs.map(({ spot, date }) => ({ spotId: spot.id, date })),
    totalCents: sumCents(pairs.map(({ spot }) => spot.dayPriceCents)),
  };
}

/** Holds, and opens the card page at `url`. `pay()` then asks the server to settle. */
export async function checkOut(traveller, spots, dates) {
  const hold = await ok(traveller.post('/bookings', wanting(spots, dates)));
  const path = `/bookings/${hold.bookings[0].id}`;
  const { url } = await ok(traveller.post(`${path}/checkout`));
  return { ...hold, url, pay: () => traveller.post(`${path}/pay`) };
}

/** Holds and pays. Resolves to the confirmed order. */
export async function book(stack, traveller, spots, dates) {
  const { orderId, url, pay } = await checkOut(traveller, spots, dates);
  await stack.gateway.enterCard({ url, number: PAYING_CARD });
  assert.deepEqual(await ok(pay()), { status: 'confirmed' });
  return ok(traveller.get(`/orders/${orderId}`));
}

/** What the gateway holds for a beach: `{ capturedCents, refundedCents, authorisedCents }`. */
export function moneyOf({ gateway }, { payoutAccount }) {
  const payments = gateway.payments().filter((each) => each.payoutAccount === payoutAccount);
  const total = (field) => [field, sumCents(payments.map((payment) => payment[field]))];
  return Object.fromEntries(['capturedCents', 'refundedCents', 'authorisedCents'].map(total));
}

/** A signed-in account with a role at the beach. */
export async function hire(stack, beach, role, details) {
  const colleague = await signIn(stack, { name: 'Sara Conti', ...details });
  const grant = { userId: colleague.id, establishmentId: beach.id, role };
  await stack.db.insertInto('managerRoles').values(grant).execute();
  return colleague;
}

/** The body that registers a spot for the beach's whole season. */
export function seasonOf({ id, seasonStart, seasonEnd }, spotLabel) {
  return { establishmentId: id, spotLabel, seasonStart, seasonEnd };
}

/** A confirmed subscription, with the calls `release(dates)`, `takeBack(dates)`, `credit()` and `newCode()`. */
export async function subscribe(subscriber, beach, spotLabel) {
  const { id } = await ok(subscriber.post('/subscriptions', seasonOf(beach, spotLabel)));
  const confirmed = await ok(
    beach.owner.post(`/subscriptions/${id}/decision`, { decision: 'confirm' }),
  );
  const setDays = (released) => (dates) =>
    subscriber.put('/released-days', { subscriptionId: id, dates: [dates].flat(), released });
  return {
    ...confirmed,
    release: setDays(true),
    takeBack: setDays(false),
    credit: () => ok(subscriber.get(`/credit/${id}?limit=100`)),
    newCode: () => ok(subscriber.post('/redeem-tokens', { subscriptionId: id })),
  };
}

export function sellAtDesk(beach, spots, dates, { by = beach.owner, ...details } = {}) {
  const sale = {
    ...wanting(spots, dates),
    customerName: 'Luca Neri',
    paidWith: 'cash',
    ...details,
  };
  return by.post(`/establishments/${beach.id}/desk-sales`, sale);
}
