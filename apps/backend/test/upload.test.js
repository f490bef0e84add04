import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { readUpload } from '../src/http/upload.js';

const LIMIT = 1000;
const OPENING = '--cut\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n';

const app = await Fastify().register(multipart);
app.post('/', (request) => readUpload(request, LIMIT));

async function* arriving(sizes) {
  for (const chunk of [OPENING, ...sizes.map((size) => 'a'.repeat(size)), '\r\n--cut--\r\n']) {
    yield chunk;
    await nextTurn();
  }
}

async function statusFor(...sizes) {
  const headers = { 'content-type': 'multipart/form-data; boundary=cut' };
  const payload = Readable.from(arriving(sizes));
  return (await app.inject({ method: 'POST', url: '/', headers, payload })).statusCode;
}

test('a file past its limit is refused and never cut short, however its chunks fall', async () => {
  assert.equal(await statusFor(LIMIT), 200);
  assert.equal(await statusFor(LIMIT + 1), 413);
  assert.equal(await statusFor(LIMIT / 2, LIMIT / 2, LIMIT), 413);
});
