import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import fp from 'fastify-plugin';

export const compression = fp(async (app) => {
  await app.register(compress, {
    globalDecompression: false,
    threshold: 2048,
    // For a reply the size of a plan, setting up a stream costs more than the compressing itself.
    syncThreshold: 64 * 1024,
    // The default levels take up to four times as long, to save one kilobyte of a plan.
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: constants.Z_BEST_SPEED },
  });
});
