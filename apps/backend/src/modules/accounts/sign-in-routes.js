import { emailField, signInCodeField } from '@battigia/rules';
import { z } from 'zod';
import { languageOf } from '../../http/request-language.js';
import { noContent } from '../../http/shapes.js';
import { mobileNumberField } from './phone.js';
import { profile } from './shapes.js';
import { sendSignInCode, signIn } from './sign-in.js';

const addressBody = z
  .object({ email: emailField.optional(), phone: mobileNumberField.optional() })
  .refine(({ email, phone }) => Boolean(email) !== Boolean(phone), {
    path: ['email'],
    error: 'must be given, or else phone',
  });

const options = z.object({
  smsSignIn: z.boolean(),
  appUrl: z.string(),
  officeUrl: z.string(),
  termsUrl: z.string().optional(),
  privacyUrl: z.string().optional(),
  helpUrl: z.string().optional(),
  mapTilesUrl: z.string().optional(),
  mapTilesCredit: z.string().optional(),
});

export async function signInRoutes(app, { services }) {
  const publicSettings = options.parse({ ...services.config, smsSignIn: Boolean(services.sms) });

  app.get('/auth/options', {
    config: { audience: 'open' },
    schema: { summary: 'Read the network’s public settings', response: { 200: options } },
    handler: () => publicSettings,
  });

  app.post('/auth/code', {
    config: { audience: 'open' },
    schema: {
      summary: 'Send a sign-in code by e-mail, or by SMS to a verified number',
      body: addressBody,
      response: { 204: noContent },
    },
    async handler(request, reply) {
      const { body, ip } = request;
      await sendSignInCode(services, { ...body, ip, language: languageOf(request) });
      reply.status(204);
    },
  });

  app.post('/auth/verify', {
    config: { audience: 'open' },
    schema: {
      summary: 'Exchange a sign-in code for a bearer token',
      body: addressBody.safeExtend({ code: signInCodeField }),
      response: { 200: z.object({ token: z.string(), profile }) },
    },
    handler: (request) => signIn(services, { ...request.body, language: languageOf(request) }),
  });
}
