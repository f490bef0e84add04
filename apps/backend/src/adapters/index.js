import { createGorush } from './gorush.js';
import { createHyperswitch } from './hyperswitch/index.js';
import { createMailToSms } from './mail-to-sms.js';
import { createSmtpMail } from './smtp-mail.js';

/** The outside services that the settings name by address. */
export function createAdapters(config) {
  const mail = createSmtpMail(config);
  return {
    mail,
    sms: createMailToSms(config, mail),
    push: config.gorushUrl && createGorush(config),
    cardProcessor: createHyperswitch(config),
  };
}
