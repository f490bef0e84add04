import { SECOND } from '@battigia/rules';
import underPressure from '@fastify/under-pressure';
import fp from 'fastify-plugin';
import { sql } from 'kysely';
import pTimeout from 'p-timeout';
import { busy } from '../refusal.js';

const LONGEST_QUEUE = 3 * SECOND;

/**
 * A trial query waits in line like any other. While it takes too long or fails, new requests are
 * turned away at once, so that those already in line can finish.
 */
export const shedLoad = fp(async (app) => {
  async function keepsUp() {
    const trial = pTimeout(sql`select 1`.execute(app.services.db), { milliseconds: LONGEST_QUEUE });
    const [{ status }] = await Promise.allSettled([trial]);
    return status === 'fulfilled';
  }

  await app.register(underPressure, {
    healthCheck: keepsUp,
    healthCheckInterval: SECOND / 2,
    pressureHandler: () => Promise.reject(busy()),
  });
});
