import { LIMITS } from '@battigia/rules';
import PQueue from 'p-queue';
import sharp from 'sharp';
import { Refusal, brokenRule, busy } from '../../refusal.js';

const LONGEST_SIDE = 1600;
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e47|52494646.{8}57454250)/;
const MAX_WAITING = 2 * LIMITS.photosPerEstablishment;

// An interlaced picture is unpacked whole, to hundreds of megabytes: one at a time, and not kept.
const line = new PQueue({ concurrency: 1 });
sharp.cache(false);

const notAPicture = () =>
  brokenRule('not_a_picture', 'The file must be a JPEG, PNG or WebP picture');

async function shrink(upload) {
  const { width, height } = await sharp(upload, { limitInputPixels: false }).metadata();
  if (width * height > LIMITS.photoMegapixels * 1e6) {
    throw brokenRule('too_many_pixels', `A photo has at most ${LIMITS.photoMegapixels} megapixels`);
  }
  if (line.size >= MAX_WAITING) throw busy();

  return line.add(() =>
    sharp(upload, { failOn: 'error' })
      .autoOrient()
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer(),
  );
}

/** Upright, no larger than a screen needs, and without the camera's notes such as its position. */
export async function preparePhoto(upload) {
  // Checked first, as merely measuring a small packed SVG can take a gigabyte.
  if (!JPEG_PNG_OR_WEBP.test(upload.toString('hex', 0, 12))) throw notAPicture();
  return shrink(upload).catch((error) => {
    throw error instanceof Refusal ? error : notAPicture();
  });
}
