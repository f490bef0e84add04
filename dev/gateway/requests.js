import { z } from 'zod';
import { GatewayError, ruleBroken, unreadable } from './errors.js';

const MAX_AMOUNT = 999_999_999;
const MAX_TEXT = 255;

// What the gateway takes for markup, a script or SQL in a text for the card page.
const SUSPICIOUS_TEXT = [
  /<[a-z/!?]/i,
  /%[\da-f]{2}/i,
  /;|--/,
  /\bon[a-z]+\s*=/i,
  /\b(javascript\s*:|data\s*:\s*text\/html)/i,
  /(\b(alert|confirm|eval|prompt)|sleep)\s*\(/i,
  /'\s*or\s*'?\d/i,
  /drop\s+table|information_schema|insert\s+into|union\s+select/i,
];

const text = z.string().nullish();
const metadata = z.looseObject({}).nullish();

// Fields that add charges or divide the money are left out on purpose: sending one is an error.
const createRequest = z.strictObject({
  payment_id: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .nullish(),
  profile_id: text,
  amount: z.int().nonnegative(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  confirm: z.boolean().nullish(),
  capture_method: z.enum(['automatic', 'manual']).nullish(),
  authentication_type: z.enum(['three_ds', 'no_three_ds']).nullish(),
  allowed_payment_method_types: z.array(z.string()).nullish(),
  payment_link: z.boolean().nullish(),
  session_expiry: z.int().nonnegative().nullish(),
  return_url: z.url().nullish(),
  description: text,
  metadata,
  payment_link_config: z.looseObject({ seller_name: text, logo: text }).nullish(),
});

export const captureRequest = z.object({ amount_to_capture: z.int().nullish() });

export const cancelRequest = z.object({ cancellation_reason: text });

export const refundRequest = z.strictObject({
  payment_id: z.string(),
  refund_id: z.string().max(64).nullish(),
  amount: z.int().nullish(),
  reason: z.string().max(MAX_TEXT).nullish(),
  metadata,
});

export function readRequest(schema, body) {
  const { data, error } = schema.safeParse(body);
  if (error) throw unreadable(z.prettifyError(error));
  return data;
}

export function readCreateRequest(body) {
  const missing = body && ['amount', 'currency'].find((field) => body[field] === undefined);
  if (missing) throw new GatewayError(400, 'IR_04', `${missing} is missing`);

  const request = readRequest(createRequest, body);
  if (request.amount > MAX_AMOUNT) throw new GatewayError(400, 'IR_16', 'amount is too large');
  const broken = brokenLinkRule(request) ?? brokenTextRule(request);
  if (broken) throw ruleBroken(broken);
  return request;
}

function brokenLinkRule({ payment_link: link, confirm, return_url: url, session_expiry: seconds }) {
  if (link && confirm) return 'A payment with a link cannot be confirmed as it is created';
  if (link && !url) return 'A payment with a link needs a return_url';
  if (url?.length > 2048) return 'return_url is too long';
  if (Number.isInteger(seconds) && (seconds < 60 || seconds > 7_890_000)) {
    return 'session_expiry is out of range';
  }
}

function brokenTextRule({ description, payment_link_config: config }) {
  const texts = Object.values(config ?? {}).filter((value) => typeof value === 'string');
  if ([description ?? '', ...texts].some((value) => [...value].length > MAX_TEXT)) {
    return 'A text is too long';
  }
  if (texts.some((value) => SUSPICIOUS_TEXT.some((pattern) => pattern.test(value)))) {
    return 'payment_link_config holds text that looks like markup, a script or SQL';
  }
}
