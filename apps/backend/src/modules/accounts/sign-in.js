import { textCode } from './phone.js';
import { findOrCreateProfile, readProfile } from './profile.js';
import { startSession } from './sessions.js';
import { codeInvalid, sendCode, spendCode } from './sign-in-codes.js';
import { signInMail } from './sign-in-mail.js';

async function findIdByPhone({ db }, phone) {
  const profile = await db
    .selectFrom('profiles')
    .select('id')
    .where('phone', '=', phone)
    .executeTakeFirst();
  return profile?.id;
}

export function sendSignInCode(services, { email, phone, ip, language }) {
  if (email) {
    const mailCode = async (code) =>
      services.mail.send({ ...(await signInMail(code, language)), to: email });
    return sendCode(services, { address: email, ip }, mailCode);
  }

  // Only a verified number gets a text. The reply does not wait for it, so its timing tells nothing.
  const text = textCode(services, phone, 'signIn', language);
  return sendCode(services, { address: phone, ip }, (code) => {
    services.detach(async () => (await findIdByPhone(services, phone)) && text(code));
  });
}

export async function signIn(services, { email, phone, code, language }) {
  await spendCode(services, { address: email ?? phone }, code);
  const userId = await (email
    ? findOrCreateProfile(services, { email, language })
    : findIdByPhone(services, phone));
  if (!userId) throw codeInvalid();
  return {
    token: await startSession(services, userId),
    profile: await readProfile(services, userId),
  };
}
