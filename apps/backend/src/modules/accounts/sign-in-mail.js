import { translator } from '../../locales/index.js';

export function signInMail(code, language) {
  const t = translator(language);
  return { subject: t('mail.signIn.subject', { code }), text: t('mail.signIn.body', { code }) };
}
