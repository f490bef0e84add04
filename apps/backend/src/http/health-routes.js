import { sql } from 'kysely';
import { z } from 'zod';
import { Refusal } from '../refusal.js';

export async function healthRoutes(app, { services }) {
  app.get('/health', {
    config: { audience: 'open' },
    schema: {
      summary: 'Check that the server and its database answer',
      response: { 200: z.object({ status: z.string() }) },
    },
    async handler(request) {
      try {
        await sql`select 1`.execute(services.db);
        return { status: 'ok' };
      } catch (err) {
        request.log.error({ err }, 'health check failed');
        throw new Refusal(503, 'database_unavailable', 'The database does not answer');
      }
    },
  });
}
