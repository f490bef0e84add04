import { randomUUID } from 'node:crypto';

/** What Apple and Google are to a phone, these routes are to the dev app. */
export async function pushRoutes(desk, { push }) {
  desk.post('/push', () => ({ token: `dev-${randomUUID()}` }));
  desk.post('/push/:token/collect', ({ params }) => push.collect(params.token));
  desk.post('/push/:token/retire', ({ params }) => {
    push.retire(params.token);
    return {};
  });
}
