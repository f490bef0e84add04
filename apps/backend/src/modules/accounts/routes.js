import { LANGUAGES, displayNameField, emailField, signInCodeField } from '@battigia/rules';
import { z } from 'zod';
import { languageOf } from '../../http/request-language.js';
import { id, noContent } from '../../http/shapes.js';
import { readProfile, updateProfile } from './profile.js';
import { endSession } from './sessions.js';
import { sendSignInCode } from './sign-in-codes.js';
import { signIn } from './sign-in.js';

const profile = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  needsName: z.boolean().describe('True until the user has chosen a display name'),
  language: z.enum(LANGUAGES),
  isOperator: z.boolean(),
  roles: z.array(
    z.object({ establishmentId: id, establishmentName: z.string(), role: z.string() }),
  ),
});

export async function accountRoutes(app, { services }) {
  app.post('/auth/code', {
    config: { audience: 'open' },
    schema: {
      summary: 'Send a sign-in code by e-mail',
      body: z.object({ email: emailField }),
      response: { 204: noContent },
    },
    async handler(request, reply) {
      const { body, ip } = request;
      await sendSignInCode(services, { email: body.email, ip, language: languageOf(request) });
      reply.status(204);
    },
  });

  app.post('/auth/verify', {
    config: { audience: 'open' },
    schema: {
      summary: 'Exchange a sign-in code for a bearer token',
      body: z.object({ email: emailField, code: signInCodeField }),
      response: { 200: z.object({ token: z.string(), profile }) },
    },
    handler: (request) => signIn(services, { ...request.body, language: languageOf(request) }),
  });

  app.get('/me', {
    config: { audience: 'user' },
    schema: { summary: 'Read your profile', response: { 200: profile } },
    handler: ({ user }) => readProfile(services, user.id),
  });

  app.patch('/me', {
    config: { audience: 'user' },
    schema: {
      summary: 'Change your profile',
      body: z.object({ displayName: displayNameField, language: z.enum(LANGUAGES) }).partial(),
      response: { 200: profile },
    },
    handler: ({ user, body }) => updateProfile(services, user.id, body),
  });

  app.delete('/me/session', {
    config: { audience: 'user' },
    schema: { summary: 'Sign out', response: { 204: noContent } },
    async handler({ user }, reply) {
      await endSession(services, user);
      reply.status(204);
    },
  });
}
