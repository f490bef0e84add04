import { once } from 'node:events';
import { MEGABYTE } from '@battigia/rules';
import { Refusal } from '../refusal.js';

async function readFilePart(request, maxBytes) {
  const { file } = await request.file({ limits: { fileSize: maxBytes, files: 1, fields: 10 } });
  // The part's own `toBuffer` overlooks a cut that falls between two chunks.
  const chunks = await Promise.race([file.toArray(), once(file, 'limit')]);
  return { chunks, isCut: file.truncated };
}

/** The bytes of the file in a multipart request. It is refused as soon as it passes `maxBytes`. */
export async function readUpload(request, maxBytes) {
  const { chunks, isCut } = await readFilePart(request, maxBytes).catch(() => {
    throw new Refusal(400, 'bad_request', 'file: must be sent as multipart/form-data');
  });
  if (isCut) {
    throw new Refusal(413, 'too_large', `The file must be at most ${maxBytes / MEGABYTE} MB`);
  }
  return Buffer.concat(chunks);
}
