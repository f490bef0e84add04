import { LIMITS } from '@battigia/rules';
import { inTransaction } from '../../db/database.js';
import { brokenRule, found } from '../../refusal.js';
import { lockEstablishment } from './lock-establishment.js';
import { preparePhoto } from './prepare-photo.js';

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
  const bytes = await preparePhoto(upload);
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
