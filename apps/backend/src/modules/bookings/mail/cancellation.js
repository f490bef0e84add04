import { formatMoney, hasLiveCode, refundState, stayOf } from '@battigia/rules';
import { translator } from '../../../locales/index.js';
import { amounts, button, heading, notice } from '../../../mail/blocks.js';
import { composeMail } from '../../../mail/compose-mail.js';
import { readOrder } from '../read-orders.js';
import { beachHeading, passes, priceRows } from './order-blocks.js';
import { passUrl } from './order-facts.js';

const REFUND_TONES = { pending: 'ok', done: 'ok', deferred: 'sun', failed: 'danger' };

function refund(reader, cancelled) {
  const { t, language } = reader;
  const amount = formatMoney(stayOf(cancelled).totalCents, language);
  // Bookings that are cancelled together share one refund.
  const context = refundState(cancelled[0]);
  return [
    amounts(priceRows(reader, cancelled), { label: t('mail.refund.total'), amount }),
    notice(
      REFUND_TONES[context],
      t('mail.refund.title', { context }),
      t('mail.refund.body', { context, amount }),
    ),
  ];
}

async function whatStands(reader, standing, url) {
  const { t } = reader;
  if (standing.length === 0) return [button(t('mail.seeBooking'), url)];
  return [
    heading(t('mail.cancelled.standing'), t('mail.cancelled.useTheseCodes')),
    await passes(reader, standing),
    button(t('mail.openPass'), url),
  ];
}

export async function cancellationMail(services, { orderId, bookingIds }, language) {
  const t = translator(language);
  const reader = { t, language };
  const order = await readOrder(services, orderId);
  const cancelled = order.bookings.filter((booking) => bookingIds.includes(booking.id));
  const standing = order.bookings.filter((booking) => hasLiveCode(booking, order.today));
  const context = order.bookings.every(({ status }) => status === 'cancelled') ? 'whole' : 'part';
  const [{ cancelReason }] = cancelled;

  return composeMail({
    language,
    subject: t('mail.cancelled.subject', { context, name: order.establishment.name }),
    title: t('mail.cancelled.title', { context }),
    lead: t(cancelReason ? 'mail.cancelled.byBeach' : 'mail.cancelled.byYou'),
    blocks: [
      beachHeading(order),
      ...(cancelReason ? [notice('sun', t('mail.cancelled.reason'), cancelReason)] : []),
      heading(t('mail.cancelled.list')),
      ...refund(reader, cancelled),
      ...(await whatStands(reader, standing, passUrl(services, order))),
    ],
  });
}
