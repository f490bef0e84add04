import { MINUTE, SIGN_IN_CODE_DURATION } from '@battigia/rules';
import { translator } from '../../locales/index.js';
import { largeCode, smallPrint } from '../../mail/blocks.js';
import { composeMail } from '../../mail/compose-mail.js';

export function signInMail(code, language) {
  const t = translator(language);
  return composeMail({
    language,
    subject: t('mail.signIn.subject', { code }),
    title: t('mail.signIn.title'),
    lead: t('mail.signIn.lead'),
    blocks: [
      largeCode(code, t('mail.signIn.lifetime', { minutes: SIGN_IN_CODE_DURATION / MINUTE })),
      smallPrint(t('mail.signIn.keepSecret'), t('mail.signIn.notYou')),
    ],
  });
}
