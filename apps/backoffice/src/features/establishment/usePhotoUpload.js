import { LIMITS, MEGABYTE } from '@battigia/rules';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useSettingsCalls } from './useSettings';

export const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

export const PHOTO_LIMITS = {
  megabytes: LIMITS.photoBytes / MEGABYTE,
  megapixels: LIMITS.photoMegapixels,
  photos: LIMITS.photosPerEstablishment,
};

// What the server would answer, without the wait for the upload.
function refusalOf(file, photoCount) {
  if (!PHOTO_TYPES.includes(file.type)) return { code: 'not_a_picture' };
  if (file.size > LIMITS.photoBytes) return { code: 'too_large', details: { reason: 'photo' } };
  return photoCount >= PHOTO_LIMITS.photos ? { code: 'too_many_photos' } : null;
}

/** Sends files in turn. One that fails is listed in `failures` and does not stop the others. */
export function usePhotoUpload(photoCount) {
  const { addPhoto } = useSettingsCalls();
  const [waiting, setWaiting] = useState(0);

  async function sendAll(files) {
    const failures = [];
    for (const [index, file] of files.entries()) {
      setWaiting(files.length - index);
      const fail = (error) => failures.push({ index, name: file.name, error });
      const refusal = refusalOf(file, photoCount + index - failures.length);
      if (refusal) fail(refusal);
      else await addPhoto(file).catch(fail);
    }
    setWaiting(0);
    return failures;
  }

  const { mutate: upload, data: failures = [] } = useMutation({ mutationFn: sendAll });
  return { upload, waiting, failures };
}
