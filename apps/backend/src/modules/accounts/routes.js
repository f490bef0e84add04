import { LANGUAGES, displayNameField, signInCodeField } from '@battigia/rules';
import { z } from 'zod';
import { languageOf } from '../../http/request-language.js';
import { noContent } from '../../http/shapes.js';
import { linkPhone, mobileNumberField, sendPhoneCode } from './phone.js';
import { readProfile, updateProfile } from './profile.js';
import { endAllSessions, endSession } from './sessions.js';
import { profile } from './shapes.js';

export async function accountRoutes(app, { services }) {
  app.get('/me', {
    config: { audience: 'user' },
    schema: { summary: 'Read your profile', response: { 200: profile } },
    handler: ({ user }) => readProfile(services, user.id),
  });

  app.patch('/me', {
    config: { audience: 'user' },
    schema: {
      summary: 'Change your profile',
      body: z
        .object({
          displayName: displayNameField,
          language: z.enum(LANGUAGES),
          notificationsEnabled: z.boolean(),
        })
        .partial(),
      response: { 200: profile },
    },
    handler: ({ user, body }) => updateProfile(services, user.id, body),
  });

  app.post('/me/phone/code', {
    config: { audience: 'user' },
    schema: {
      summary: 'Text a code to a number that you want to add',
      body: z.object({ phone: mobileNumberField }),
      response: { 204: noContent },
    },
    async handler(request, reply) {
      const { user, body, ip } = request;
      await sendPhoneCode(services, user.id, { ...body, ip, language: languageOf(request) });
      reply.status(204);
    },
  });

  app.put('/me/phone', {
    config: { audience: 'user' },
    schema: {
      summary: 'Add a number, which can then receive sign-in codes',
      body: z.object({ phone: mobileNumberField, code: signInCodeField }),
      response: { 200: profile },
    },
    handler: ({ user, body }) => linkPhone(services, user.id, body),
  });

  app.delete('/me/phone', {
    config: { audience: 'user' },
    schema: { summary: 'Remove your number', response: { 200: profile } },
    handler: ({ user }) => updateProfile(services, user.id, { phone: null }),
  });

  app.delete('/me/sessions', {
    config: { audience: 'user' },
    schema: { summary: 'Sign out on every device', response: { 204: noContent } },
    async handler({ user }, reply) {
      await endAllSessions(services, user.id);
      reply.status(204);
    },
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
