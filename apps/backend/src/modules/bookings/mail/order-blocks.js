import { formatMoney, formatShortCode, fullAddress } from '@battigia/rules';
import { heading, qrCards } from '../../../mail/blocks.js';
import { byPrice, bySpot, daysOf } from './order-facts.js';

export function beachHeading({ establishment }) {
  const { name, phone } = establishment;
  return heading(name, ...[fullAddress(establishment), phone].filter(Boolean));
}

/** One pass for each spot, since the code of any day of a stay works at the gate. */
export function passes({ t, language }, bookings) {
  const cards = bySpot(bookings).map((days) => {
    const [{ spotLabel: label, row, loungers, qr, shortCode }] = days;
    return {
      id: shortCode,
      title: t('mail.spot', { label }),
      subtitle: daysOf(days, language),
      notes: [t('mail.pass.row', { row }), t('mail.pass.loungers', { count: loungers })],
      qr,
      qrLabel: t('mail.pass.qr', { label }),
      code: formatShortCode(shortCode),
      codeLabel: t('mail.pass.code'),
    };
  });
  return qrCards(cards);
}

/** A spot's days at one price share a row, which keeps a month's receipt short. */
export function priceRows({ t, language }, bookings) {
  return bySpot(bookings)
    .flatMap(byPrice)
    .map((days) => {
      const [{ spotLabel: label, amountCents }] = days;
      return {
        label: `${t('mail.spot', { label })} · ${daysOf(days, language)}`,
        note: t('mail.daysAtPrice', {
          count: days.length,
          price: formatMoney(amountCents, language),
        }),
        amount: formatMoney(amountCents * days.length, language),
      };
    });
}
