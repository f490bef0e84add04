import { hasLiveCode } from '@battigia/rules';
import { translator } from '../../../locales/index.js';
import { button } from '../../../mail/blocks.js';
import { composeMail } from '../../../mail/compose-mail.js';
import { readOrder } from '../read-orders.js';
import { beachHeading, passes } from './order-blocks.js';
import { daysOf, passUrl } from './order-facts.js';

export async function moveMail(services, { orderId, bookingIds }, language) {
  const t = translator(language);
  const order = await readOrder(services, orderId);
  const moved = order.bookings.filter((booking) => bookingIds.includes(booking.id));
  const standing = order.bookings.filter((booking) => hasLiveCode(booking, order.today));
  const facts = {
    name: order.establishment.name,
    label: moved[0].spotLabel,
    days: daysOf(moved, language),
  };

  return composeMail({
    language,
    subject: t('mail.moved.subject', facts),
    title: t('mail.moved.title', facts),
    lead: t('mail.moved.lead', facts),
    blocks: [
      beachHeading(order),
      await passes({ t, language }, standing),
      button(t('mail.openPass'), passUrl(services, order)),
    ],
  });
}
