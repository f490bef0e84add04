import { createSettableClock } from './clock.js';
import { startGateway } from './gateway/index.js';
import { startInbox } from './inbox.js';
import { LOGINS } from './logins.js';

/**
 * Starts the mail and gateway stand-ins. With DATABASE_URL and PUBLIC_URL added, `settings` is all
 * that a server needs, in this process or in another.
 */
export async function startStandIns({
  clock = createSettableClock(),
  host = '127.0.0.1',
  keptMessages,
} = {}) {
  const gateway = await startGateway({ clock, host, port: 0 });
  const inbox = await startInbox({ clock, keptMessages });
  return {
    gateway,
    inbox,
    settings: {
      APP_SECRET: 'for-development-only-and-known-to-everyone',
      OPERATOR_EMAILS: LOGINS.operator.email,
      MAIL_FROM: 'Battigia <hello@battigia.test>',
      SMS_ADDRESS_TEMPLATE: '{number}@sms.battigia.test',
      ...gateway.settings,
      ...inbox.settings,
    },
    stop: () => Promise.all([gateway.stop(), inbox.stop()]),
  };
}
