import { dateAt, formatDate, formatMoney, hasLiveCode, stayOf } from '@battigia/rules';
import { translator } from '../../../locales/index.js';
import {
  amounts,
  attachedFile,
  button,
  heading,
  notice,
  smallPrint,
} from '../../../mail/blocks.js';
import { composeMail } from '../../../mail/compose-mail.js';
import { calendarFile } from '../calendar-file.js';
import { readOrder } from '../read-orders.js';
import { beachHeading, passes, priceRows } from './order-blocks.js';
import { passUrl } from './order-facts.js';
import { refundTerms } from './refund-terms.js';

function readPayment({ db }, orderId) {
  return db
    .selectFrom('orders')
    .innerJoin('bookings', 'bookings.orderId', 'orders.id')
    .select(['paidAt', 'paymentRef'])
    .where('orders.id', '=', orderId)
    .limit(1)
    .executeTakeFirstOrThrow();
}

function receipt(reader, order, { paidAt, paymentRef }) {
  const { t, language } = reader;
  const fees = { label: t('mail.receipt.fees'), amount: t('mail.receipt.none'), isGoodNews: true };
  const total = { label: t('mail.receipt.total'), amount: formatMoney(order.totalCents, language) };
  const date = formatDate(dateAt(paidAt, order.establishment.timeZone), language, 'full');
  return [
    heading(t('mail.receipt.title'), t('mail.receipt.paidOn', { date })),
    amounts([...priceRows(reader, order.bookings), fees], total),
    smallPrint(t('mail.receipt.reference', { paymentRef })),
  ];
}

/** After a mail outage, days may have been cancelled before their confirmation leaves. */
function laterChanges({ t }, { bookings }) {
  if (!bookings.some(({ status }) => status === 'cancelled')) return [];
  return [notice('sun', t('mail.changed.title'), t('mail.changed.body'))];
}

function calendar({ t, language }, services, order) {
  return attachedFile(t('mail.confirmed.calendar'), {
    filename: 'battigia.ics',
    contentType: 'text/calendar; charset=utf-8; method=PUBLISH',
    content: calendarFile(order, { services, language }),
  });
}

async function daysToCome(reader, services, order, bookings) {
  const { timeZone } = order.establishment;
  return [
    await passes(reader, bookings),
    button(reader.t('mail.openPass'), passUrl(services, order)),
    calendar(reader, services, order),
    refundTerms(reader, bookings, { now: services.clock.now(), timeZone }),
  ];
}

export async function confirmationMail(services, { orderId }, language) {
  const t = translator(language);
  const reader = { t, language };
  const order = await readOrder(services, orderId);
  const live = order.bookings.filter((booking) => hasLiveCode(booking, order.today));
  const count = stayOf(live).spotIds.length;
  const [kind, stay] =
    live.length > 0
      ? ['confirmed', await daysToCome(reader, services, order, live)]
      : ['receiptOnly', [button(t('mail.seeBooking'), passUrl(services, order))]];

  return composeMail({
    language,
    subject: t(`mail.${kind}.subject`, { count, name: order.establishment.name }),
    title: t(`mail.${kind}.title`, { count }),
    lead: t(`mail.${kind}.lead`, { count }),
    blocks: [
      beachHeading(order),
      ...laterChanges(reader, order),
      ...stay,
      ...receipt(reader, order, await readPayment(services, orderId)),
    ],
  });
}
