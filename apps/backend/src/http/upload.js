import { Refusal } from '../refusal.js';

const MEGABYTE = 1024 * 1024;

/** The bytes of the file in a multipart request. Reading stops as soon as `maxBytes` is passed. */
export async function readUpload(request, maxBytes) {
  try {
    const part = await request.file({ limits: { fileSize: maxBytes, files: 1, fields: 10 } });
    return await part.toBuffer();
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
      throw new Refusal(413, 'too_large', `The file must be at most ${maxBytes / MEGABYTE} MB`);
    }
    throw new Refusal(400, 'bad_request', 'file: must be sent as multipart/form-data');
  }
}
