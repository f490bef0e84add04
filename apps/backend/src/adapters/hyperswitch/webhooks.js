import { createHmac, timingSafeEqual } from 'node:crypto';

function isSigned(body, headers, key) {
  const expected = Buffer.from(createHmac('sha512', key).update(body).digest('hex'));
  const given = Buffer.from(headers['x-webhook-signature-512'] ?? '');
  return given.length === expected.length && timingSafeEqual(given, expected);
}

export function readEvent(body, headers, key) {
  if (!isSigned(body, headers, key)) return null;
  const event = JSON.parse(body);
  return {
    id: event.event_id,
    paymentId: event.content?.object?.payment_id,
    disputeStage: /^dispute_/.test(event.event_type) ? event.event_type : null,
  };
}
