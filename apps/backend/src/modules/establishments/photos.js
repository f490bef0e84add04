import { found } from '../../refusal.js';

export function withPhotoUrls({ config }, establishment) {
  const photos = establishment.photos.map((id) => `${config.publicUrl}/photos/${id}`);
  return { ...establishment, photos };
}

export async function readPhoto({ db }, id) {
  const photo = await db
    .selectFrom('photos')
    .select(['contentType', 'bytes'])
    .where('id', '=', id)
    .executeTakeFirst();
  return found(photo, 'photo');
}
