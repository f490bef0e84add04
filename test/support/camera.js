import { writeFile } from 'node:fs/promises';
import QRCode from 'qrcode';
import sharp from 'sharp';

const SIDE = 480;
const MARGIN = 60;

/** A one-frame .y4m film of `picture`: a plane of brightness, then two of neutral colour. */
async function filmOf(picture) {
  const brightness = await sharp(picture)
    .flatten({ background: 'white' })
    .resize(SIDE - 2 * MARGIN, SIDE - 2 * MARGIN, { fit: 'contain', background: 'white' })
    .extend({ top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN, background: 'white' })
    .greyscale()
    .raw()
    .toBuffer();
  const header = Buffer.from(`YUV4MPEG2 W${SIDE} H${SIDE} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  return Buffer.concat([header, brightness, Buffer.alloc(brightness.length / 2, 128)]);
}

const NOTHING = { create: { width: 1, height: 1, channels: 3, background: 'white' } };

/** A camera for a Chromium started with `args`, which plays `file` in a loop as it is rewritten. */
export async function createCamera(file) {
  await writeFile(file, await filmOf(NOTHING));
  const show = async (picture) => writeFile(file, await filmOf(picture), { flag: 'r+' });

  return {
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`],
    /** Holds up what another browser has drawn. */
    pointAt: async (locator) => show(await locator.screenshot()),
    pointAtCode: async (text) => show(await QRCode.toBuffer(text, { scale: 10 })),
    pointAway: () => show(NOTHING),
  };
}
