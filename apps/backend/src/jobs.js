import { HOUR } from '@battigia/rules';
import { clearOut } from './clear-out.js';
import { forgetPushToken } from './modules/accounts/push-tokens.js';
import { expireOverdueHolds } from './modules/bookings/end-holds.js';
import { bookingMails } from './modules/bookings/mail/index.js';
import { clearClosedDay } from './modules/desk/closures.js';
import { sendOwedMail } from './modules/notifications/outgoing-mail.js';
import { sendPush } from './modules/notifications/send-push.js';
import { sendRefund } from './modules/payments/send-refund.js';
import { settlePayment } from './modules/payments/settle-payment.js';

/**
 * Work that must finish. A job with a `table` runs for each of its rows whose `next_try_at` has
 * come, and any other `every` so often, or else at every sweep. Each is safe to run twice.
 */
export const JOBS = [
  { name: 'expire holds', run: expireOverdueHolds },
  { name: 'clear out', every: HOUR, run: clearOut },
  { name: 'settle payment', table: 'payments', concurrency: 16, run: settlePayment },
  { name: 'clear closed day', table: 'closures', concurrency: 2, run: clearClosedDay },
  { name: 'send refund', table: 'refunds', concurrency: 8, run: sendRefund },
  {
    name: 'send mail',
    table: 'outgoingMail',
    concurrency: 4,
    run: (services, id) => sendOwedMail(services, id, bookingMails),
  },
  {
    name: 'send push',
    table: 'notifications',
    concurrency: 8,
    run: (services, id) => sendPush(services, id, forgetPushToken),
  },
];
