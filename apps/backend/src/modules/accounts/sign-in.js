import { findOrCreateProfile, readProfile } from './profile.js';
import { startSession } from './sessions.js';
import { spendSignInCode } from './sign-in-codes.js';

export async function signIn(services, { email, code, language }) {
  await spendSignInCode(services, email, code);
  const userId = await findOrCreateProfile(services, { email, language });
  return {
    token: await startSession(services, userId),
    profile: await readProfile(services, userId),
  };
}
