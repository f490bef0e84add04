import { LIMITS } from '@battigia/rules';
import sharp from 'sharp';
import { inTransaction } from '../../db/database.js';
import { Refusal, brokenRule, found } from '../../refusal.js';
import { lockEstablishment } from './lock-establishment.js';

const LONGEST_SIDE = 1600;
const FORMATS = ['jpeg', 'png', 'webp'];

const notAPicture = () =>
  brokenRule('not_a_picture', 'The file must be a JPEG, PNG or WebP picture');

/** Upright, no larger than a screen needs, and without the camera's notes such as its position. */
async function prepare(upload) {
  const { format, width, height } = await sharp(upload, { limitInputPixels: false }).metadata();
  if (!FORMATS.includes(format)) throw notAPicture();
  if (width * height > LIMITS.photoMegapixels * 1e6) {
    throw brokenRule('too_many_pixels', `A photo has at most ${LIMITS.photoMegapixels} megapixels`);
  }
  return sharp(upload, { failOn: 'error' })
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer();
}

/** `edit` gets the ids of the photos in order, and gives those that there are to be. */
function editPhotos(services, { establishmentId }, edit) {
  return inTransaction(services, async (tx) => {
    const present = await lockEstablishment(tx, establishmentId);
    const photos = await edit(tx, present.photos);
    await tx.db
      .updateTable('establishments')
      .set({ photos })
      .where('id', '=', establishmentId)
      .execute();
  });
}

export async function addPhoto(services, owner, upload) {
  const bytes = await prepare(upload).catch((error) => {
    throw error instanceof Refusal ? error : notAPicture();
  });
  await editPhotos(services, owner, async ({ db, clock }, photoIds) => {
    if (photoIds.length >= LIMITS.photosPerEstablishment) {
      throw brokenRule(
        'too_many_photos',
        `An establishment has at most ${LIMITS.photosPerEstablishment} photos`,
      );
    }
    const { id } = await db
      .insertInto('photos')
      .values({
        establishmentId: owner.establishmentId,
        contentType: 'image/webp',
        bytes,
        createdAt: clock.now(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return [...photoIds, id];
  });
}

/** Photos that are not named, such as one a colleague has just added, follow at the end. */
export function orderPhotos(services, owner, wanted) {
  return editPhotos(services, owner, (_tx, photoIds) => [
    ...new Set([...wanted.filter((id) => photoIds.includes(id)), ...photoIds]),
  ]);
}

export function removePhoto(services, owner, photoId) {
  return editPhotos(services, owner, async ({ db }, photoIds) => {
    found(photoIds.includes(photoId), 'photo');
    await db.deleteFrom('photos').where('id', '=', photoId).execute();
    return photoIds.filter((id) => id !== photoId);
  });
}
