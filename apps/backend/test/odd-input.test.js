import assert from 'node:assert/strict';
import { test } from 'node:test';
import { book, openBeach, signInOperator, subscribe } from '@battigia/dev/scenario.js';
import fc from 'fast-check';
import { startTestServer } from './support/server.js';

const DATE = '2027-07-14';
const NO_SUCH_ID = '00000000-0000-4000-8000-000000000000';

const ODD_NUMBERS = [0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, 5e-324];
const ODD = {
  string: [
    '',
    ' ',
    '\0',
    '\ud83c',
    '%_\\\'";--',
    '<b>{{x}}$t(y)</b>',
    '🏖'.repeat(6),
    'x'.repeat(5000),
  ],
  uuid: [NO_SUCH_ID, 'ABCDEF00-0000-0000-0000-000000000000', 'x'],
  date: ['0000-01-01', '2000-01-01', '2199-12-31', '9999-12-31', '2027-02-29', 'today'],
  integer: ODD_NUMBERS,
  number: ODD_NUMBERS,
  any: [undefined, null, [], {}],
};

const server = await startTestServer();

// One account is traveller, subscriber, owner and operator, so that requests get past the guards.
const owner = await signInOperator(server);
const beach = await openBeach(server, { owner });
const subscription = await subscribe(owner, beach, 'B7');
const order = await book(server, owner, beach.spot('A1'), ['2027-07-10', DATE]);

// A good value for a field, by its name.
const GOOD = [
  [/^establishmentId/, beach.id],
  [/^spotIds?$/, beach.spot('C1').id],
  [/^subscription/, subscription.id],
  [/^order/, order.id],
  [/^booking/, order.bookings[0].id],
  [/^(dates?|from|to|season(Start|End))$/, DATE],
  [/email$/i, 'anna@example.com'],
  [/phone$/i, '3471234567'],
  [/label$/i, 'C2'],
  [/Cents$/, 2500],
  [/^code$/, '234567'],
];

function goodValue(name, schema) {
  if (schema.type === 'array') return [goodValue(name, schema.items)];
  if (schema.properties) {
    return Object.fromEntries(
      Object.entries(schema.properties).map(([field, inner]) => [field, goodValue(field, inner)]),
    );
  }
  const byName = GOOD.find(([pattern]) => pattern.test(name))?.[1];
  const byType = { uuid: NO_SUCH_ID, integer: 1, number: 1, boolean: true }[
    schema.format ?? schema.type
  ];
  return byName ?? schema.enum?.[0] ?? schema.default ?? byType ?? 'Onda';
}

/** Copies of a good value, each with one place made odd: the whole, a field, or an item's field. */
function* oddValues(name, schema, random) {
  yield* [...(ODD[schema.format] ?? ODD[schema.type] ?? []), ...ODD.any, random.next().value];
  const good = goodValue(name, schema);
  if (schema.type === 'array') {
    yield [...good, ...good];
    for (const item of oddValues(name, schema.items, random)) yield [item];
  }
  for (const [field, inner] of Object.entries(schema.properties ?? {})) {
    for (const odd of oddValues(field, inner, random)) yield { ...good, [field]: odd };
  }
}

/** A route's path, query and body as one schema. A bare {id} is named after what it follows. */
function inputOf(template, { parameters = [], requestBody }) {
  const path = template.replace(/([\w-]+)\/\{id\}/, '$1/{$1}');
  const nameOf = ({ name }) => (name === 'id' ? template.match(/([\w-]+)\/\{id\}/)[1] : name);
  const fields = parameters
    .filter((each) => each.in !== 'header')
    .map((each) => [nameOf(each), each.schema]);
  if (requestBody) fields.push(['body', Object.values(requestBody.content)[0].schema]);
  return { path, fields };
}

function send(method, path, { body, ...values }) {
  const query = new URLSearchParams(
    Object.entries(values).filter(([, value]) => value !== undefined),
  );
  const url = path.replace(/\{(.+?)\}/g, (_, name) => encodeURIComponent(query.get(name)));
  const headers = { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' };
  return server.app.inject({ method, url: `${url}?${query}`, headers, body: JSON.stringify(body) });
}

test('no odd value in any field of any route gives a 500', async () => {
  const random = fc
    .sample(fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }), { seed: 815, numRuns: 1000 })
    .values();
  const failures = [];
  let accepted = 0;

  for (const [template, methods] of Object.entries(server.app.swagger().paths)) {
    for (const [method, route] of Object.entries(methods)) {
      const { path, fields } = inputOf(template, route);
      const good = goodValue('', { properties: Object.fromEntries(fields) });
      for (const [name, schema] of fields) {
        for (const odd of oddValues(name, schema, random)) {
          const { statusCode } = await send(method, path, { ...good, [name]: odd });
          if (statusCode < 300) accepted += 1;
          if (statusCode >= 500)
            failures.push(`${method} ${path} ${name}=${JSON.stringify(odd)?.slice(0, 200)}`);
        }
      }
    }
  }

  assert.deepEqual(failures, []);
  assert.ok(accepted > 100, 'too few requests got as far as the database');
});
