import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import formBody from '@fastify/formbody';
import staticFiles from '@fastify/static';
import { MERCHANT_ID } from '../account.js';
import { answerChallenge, awaitsCard, submitCard } from '../cards.js';
import { renderPage, renderStatus } from './render.js';

const CARD_PAGE = `/payment_link/${MERCHANT_ID}/:id`;
const CHALLENGE_PAGE = `/three_d_secure/${MERCHANT_ID}/:id`;
const HTML = 'text/html; charset=utf-8';

const fonts = dirname(createRequire(import.meta.url).resolve('@expo-google-fonts/inter'));

export async function pageRoutes(app, { gateway }) {
  app.register(staticFiles, { root: join(import.meta.dirname, 'assets'), prefix: '/assets/' });
  app.register(staticFiles, { root: fonts, prefix: '/fonts/', maxAge: '1d', decorateReply: false });
  app.register(paymentPages, { gateway });
}

async function paymentPages(app, { gateway }) {
  app.register(formBody);
  app.decorateRequest('payment');

  app.addHook('preHandler', async (request, reply) => {
    gateway.timeline.catchUp();
    reply.header('cache-control', 'no-store');
    request.payment = gateway.payments.get(request.params.id);
    if (!request.payment?.link) {
      const locale = String(request.query.locale);
      return reply
        .code(404)
        .type(HTML)
        .send(renderStatus({ status: 'expired', locale }));
    }
  });

  app.get(CARD_PAGE, async ({ payment }, reply) => {
    reply.type(HTML);
    return awaitsCard(gateway, payment) ? renderPage('card', payment) : renderStatus(payment);
  });

  app.post(CARD_PAGE, async ({ payment, body }) => submitCard(gateway, payment, body?.number));

  app.get(CHALLENGE_PAGE, async ({ payment }, reply) => {
    reply.type(HTML);
    return payment.inChallenge ? renderPage('challenge', payment) : renderStatus(payment);
  });

  app.post(CHALLENGE_PAGE, async ({ payment, body }, reply) => {
    const { nextUrl } = answerChallenge(gateway, payment, body?.answer === 'approve');
    return reply.redirect(nextUrl ?? payment.link.url);
  });
}
