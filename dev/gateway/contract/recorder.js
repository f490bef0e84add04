import Fastify from 'fastify';

/** Sits between the adapter and the gateway, and keeps what passes in both directions. */
export async function startRecorder(gateway) {
  const calls = [];
  const webhooks = [];
  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser('application/json', { parseAs: 'string' }, async (_, text) => text);

  app.post('/webhook', async ({ body, headers }) => webhooks.push({ body, headers }));

  app.all('/*', async ({ method, url: path, headers, body }, reply) => {
    const url = new URL(gateway.url + path);
    const response = await fetch(url, { method, headers, body });
    const answer = await response.json();
    calls.push({ method, url, request: body && JSON.parse(body), status: response.status, answer });
    return reply.code(response.status).send(answer);
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  gateway.sendWebhooksTo(`${url}/webhook`);
  return { url, calls, webhooks, stop: () => app.close() };
}
