import { z } from 'zod';
import { refusal } from './errors.js';

// A message is shown as a mail program shows it: no script runs, and nothing is fetched.
const MESSAGE_POLICY = [
  'sandbox allow-popups allow-popups-to-escape-sandbox',
  "default-src 'none'",
  'img-src data:',
  "style-src 'unsafe-inline'",
].join('; ');

const OPEN_LINKS_IN_A_NEW_TAB = '<base target="_blank">';

const listQuery = z.object({
  to: z.string().optional(),
  limit: z.coerce.number().int().positive().optional(),
});

const attachmentParams = z.object({ id: z.string(), index: z.coerce.number().int() });

function summarise({ id, to, subject, text, receivedAt, attachments }) {
  const links = attachments.map(({ filename, cid }, index) => ({
    filename,
    isInline: Boolean(cid),
    url: `/mail/${id}/attachments/${index}`,
  }));
  return { id, to, subject, text, receivedAt, attachments: links };
}

export async function mailRoutes(desk, { inbox }) {
  function findMessage(id) {
    const message = inbox.list().find((candidate) => candidate.id === id);
    if (!message) throw refusal(404, 'The inbox has no such message');
    return message;
  }

  desk.get('/mail', { schema: { querystring: listQuery } }, ({ query }) =>
    inbox.list(query.to).slice(0, query.limit).map(summarise),
  );

  desk.get('/mail/:id/preview', ({ params }, reply) => {
    const { html, text } = findMessage(params.id);
    reply.header('content-security-policy', MESSAGE_POLICY);
    if (!html) return text;
    return reply.type('text/html; charset=utf-8').send(html + OPEN_LINKS_IN_A_NEW_TAB);
  });

  desk.get(
    '/mail/:id/attachments/:index',
    { schema: { params: attachmentParams } },
    ({ params }, reply) => {
      const attachment = findMessage(params.id).attachments[params.index];
      if (!attachment) throw refusal(404, 'That message has no such attachment');
      reply.header('content-disposition', 'attachment');
      return reply.type(attachment.contentType).send(attachment.content);
    },
  );
}
