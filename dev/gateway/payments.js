import { DAY, SECOND } from '@battigia/rules';
import { isKnownProfile, MERCHANT_ID } from './account.js';
import { GatewayError, idUsed, notFound, ruleBroken } from './errors.js';
import { newId } from './ids.js';
import { cancelRequest, captureRequest, readCreateRequest, readRequest } from './requests.js';
import { move, PAYMENT_STATUSES } from './statuses.js';
import { SETTLING_TIME } from './timeline.js';

const DEFAULT_PROFILE = 'pro_merchant_default';
const DEFAULT_SESSION_SECONDS = 900;
const RESERVATION_LIFE = 7 * DAY;

const REFUSED = { code: 'processing_error', message: 'The processor refused the request.' };
const THROTTLED = { code: 'rate_limit', message: 'The processor is receiving too many requests.' };
export const TIMED_OUT = { code: 'TIMEOUT', message: 'The processor did not answer in time.' };

export function findPayment({ payments }, id) {
  if (!payments.has(id)) throw notFound('payment');
  return payments.get(id);
}

export function createPayment(gateway, { body, locale = 'en', fault }) {
  const request = readCreateRequest(body);
  const payment = newPayment(gateway, request, locale);
  const types = request.allowed_payment_method_types ?? ['credit'];

  if (fault === 'unknown_profile' || !isKnownProfile(payment.profileId)) throw notFound('profile');
  if (fault === 'no_connector' || !(types.includes('credit') || types.includes('debit'))) {
    throw new GatewayError(400, 'IR_39', 'No connector of this profile offers these methods');
  }
  if (gateway.payments.has(payment.id)) throw idUsed('payment');

  gateway.profiles.add(payment.profileId);
  gateway.payments.set(payment.id, payment);
  return payment;
}

function newPayment({ clock, url }, request, locale) {
  const id = request.payment_id ?? newId('pay');
  const createdAt = clock.now();
  const sessionSeconds = request.session_expiry ?? DEFAULT_SESSION_SECONDS;
  const pageUrl = `${url}/payment_link/${MERCHANT_ID}/${id}?${new URLSearchParams({ locale })}`;
  return {
    id,
    profileId: request.profile_id ?? DEFAULT_PROFILE,
    status: 'requires_payment_method',
    amountCents: request.amount,
    netCents: request.amount,
    reservedCents: 0,
    capturedCents: 0,
    currency: request.currency,
    captureMethod: request.capture_method ?? 'automatic',
    authenticationType: request.authentication_type ?? 'no_three_ds',
    description: request.description ?? null,
    metadata: request.metadata ?? null,
    sellerName: request.payment_link_config?.seller_name ?? MERCHANT_ID,
    locale,
    link: request.payment_link ? { id: newId('plink'), url: pageUrl } : null,
    returnUrl: request.return_url ?? null,
    createdAt,
    expiresAt: new Date(createdAt.getTime() + sessionSeconds * SECOND),
    refunds: [],
    raisedEvents: [],
  };
}

export function retrievePayment(gateway, { id, sync }) {
  const payment = findPayment(gateway, id);
  if (sync && payment.unsyncedStatus) move(gateway, payment, payment.unsyncedStatus);
  return payment;
}

export function capturePayment(gateway, { id, body, fault }) {
  const request = readRequest(captureRequest, body);
  const payment = findPayment(gateway, id);
  const cents = request.amount_to_capture ?? payment.reservedCents;

  if (payment.status !== 'requires_capture') {
    throw new GatewayError(400, 'IR_14', `A payment that is ${payment.status} cannot be captured`);
  }
  if (cents < 1) throw new GatewayError(422, 'IR_05', 'amount_to_capture must be positive');
  if (cents > payment.reservedCents) throw ruleBroken('The capture exceeds the authorisation');

  const status = cents === payment.netCents ? 'succeeded' : 'partially_captured';
  askProcessor(gateway, payment, fault, () =>
    move(gateway, payment, status, { capturedCents: cents }),
  );
  if (fault === 'fails_afterwards') {
    gateway.timeline.after(SETTLING_TIME, () => move(gateway, payment, 'review'));
  }
  return payment;
}

export function cancelPayment(gateway, { id, body, fault }) {
  readRequest(cancelRequest, body);
  const payment = findPayment(gateway, id);
  const { reservedCents, capturedCents } = payment;
  const { cancel } = PAYMENT_STATUSES[payment.status] ?? { cancel: 'record' };

  if (cancel === 'void') {
    askProcessor(gateway, payment, fault, () =>
      move(gateway, payment, 'cancelled', { capturedCents }),
    );
  } else if (cancel === 'record') {
    move(gateway, payment, 'cancelled', { reservedCents, capturedCents });
    payment.afterCancel?.();
  } else {
    throw new GatewayError(400, 'IR_16', `A payment that is ${payment.status} cannot be cancelled`);
  }
  return payment;
}

/** A capture or void at the processor: `succeed` at once, unless the fault says otherwise. */
function askProcessor(gateway, payment, fault, succeed) {
  const { reservedCents, capturedCents } = payment;
  const report = (status, error = null) =>
    move(gateway, payment, status, { reservedCents, capturedCents, error });

  function refuse() {
    report('failed', REFUSED);
    gateway.timeline.after(RESERVATION_LIFE, () => (payment.reservedCents = 0));
  }

  function settleLater(settle, error) {
    report('processing', error);
    gateway.timeline.after(SETTLING_TIME, settle);
  }

  const outcomes = {
    refused: refuse,
    throttled: () => report(payment.status, THROTTLED),
    settles_later: () => settleLater(succeed),
    fails_later: () => settleLater(refuse),
    processor_timeout: () => settleLater(succeed, TIMED_OUT),
  };
  (outcomes[fault] ?? succeed)();
}
