import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { ok, openBeach } from '@battigia/dev/scenario.js';
import sharp from 'sharp';
import { assertHas, assertRefused, countStatuses, times } from '../support/checks.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
let beach;

beforeEach(async () => (beach = await openBeach(server)));

const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'blue' } });
const upload = async (bytes) =>
  beach.owner.upload(`/establishments/${beach.id}/photos`, await bytes);

test('a photo is turned upright and resized, and loses its position', async () => {
  const sideways = picture(3200, 2400)
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .withMetadata({ orientation: 6 });
  const { photos } = await ok(upload(sideways.jpeg().toBuffer()));

  const served = await (await fetch(photos[0])).arrayBuffer();
  assertHas(await sharp(served).metadata(), { width: 1200, height: 1600, exif: undefined });
});

test('what is no picture, or too large a one, is refused by name', async () => {
  await assertRefused(
    upload('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    422,
    'not_a_picture',
  );
  await assertRefused(upload(''), 422, 'not_a_picture');
  await assertRefused(upload(picture(8000, 6300).jpeg().toBuffer()), 422, 'too_many_pixels');
  await assertRefused(upload(Buffer.alloc(15 * 2 ** 20 + 1)), 413, 'too_large', {
    message: 'The file must be at most 15 MB',
  });
});

test('a beach has up to 12 photos, which can be ordered and removed', async () => {
  const path = `/establishments/${beach.id}/photos`;
  assert.deepEqual(countStatuses(await times(13, () => upload(picture(8, 8).png().toBuffer()))), {
    200: 12,
    422: 1,
  });
  const { photoIds } = await ok(beach.owner.put(path, { photoIds: [] }));

  await ok(beach.owner.put(path, { photoIds: photoIds.toReversed() }));
  assertHas(await ok(beach.owner.delete(`${path}/${photoIds[0]}`)), {
    photoIds: photoIds.slice(1).toReversed(),
  });
  await assertRefused(beach.owner.get(`/photos/${photoIds[0]}`), 404, 'not_found');
});
