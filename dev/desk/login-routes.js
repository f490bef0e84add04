import { findOrCreateProfile } from '@battigia/backend/src/modules/accounts/profile.js';
import { startSession } from '@battigia/backend/src/modules/accounts/sessions.js';
import { z } from 'zod';
import { LOGINS } from '../logins.js';

const loginBody = z.object({ role: z.enum(Object.keys(LOGINS)) });

export async function loginRoutes(desk, { config, db, clock }) {
  desk.post('/logins', { schema: { body: loginBody } }, async ({ body }) => {
    const { email } = LOGINS[body.role];
    const userId = await findOrCreateProfile({ db, clock }, { email, language: 'en' });
    const token = await startSession({ db, clock }, userId);
    const signedIn = (frontEnd) => `${frontEnd}/#token=${token}`;
    return { token, url: signedIn(config.appUrl), officeUrl: signedIn(config.officeUrl) };
  });
}
