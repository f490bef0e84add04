import { LIMITS } from '@battigia/rules';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { inTransaction } from '../../db/database.js';
import { translator } from '../../locales/index.js';
import { brokenRule } from '../../refusal.js';
import { updateProfile } from './profile.js';
import { sendCode, spendCode } from './sign-in-codes.js';

/** A mobile number as people type it. One without a country code is Italian. */
export const mobileNumberField = z
  .string()
  .max(LIMITS.phoneLength)
  .transform((typed) => parsePhoneNumberFromString(typed, 'IT'))
  .refine((parsed) => parsed?.isValid(), 'must be a mobile number')
  .transform((parsed) => parsed.number);

export function textCode({ sms }, phone, purpose, language) {
  if (!sms) throw brokenRule('sms_unavailable', 'This network sends no text messages');
  return (code) => sms.send({ to: phone, text: translator(language)(`sms.${purpose}`, { code }) });
}

// Limited by account as well as by number, so that one account cannot text strangers without end.
const linking = (userId, phone) => ({ address: userId, recipient: phone });

export function sendPhoneCode(services, userId, { phone, ip, language }) {
  return sendCode(
    services,
    { ...linking(userId, phone), ip },
    textCode(services, phone, 'linkPhone', language),
  );
}

/** Numbers change hands, so whoever proves to have one now takes it from any earlier account. */
export async function linkPhone(services, userId, { phone, code }) {
  await spendCode(services, linking(userId, phone), code);
  return inTransaction(services, async (tx) => {
    await tx.db.updateTable('profiles').set({ phone: null }).where('phone', '=', phone).execute();
    return updateProfile(tx, userId, { phone });
  });
}
