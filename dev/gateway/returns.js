import { sign } from './account.js';
import { newId } from './ids.js';

/** The return that the card page's own script writes. */
export function plainReturn({ returnUrl, id, status }) {
  return withQuery(returnUrl, { payment_id: id, status });
}

/** The return that the gateway redirects to after 3-D Secure. */
export function signedReturn({ returnUrl, id, status, amountCents }) {
  const query = {
    status,
    payment_id: id,
    payment_intent_client_secret: newId(`${id}_secret`),
    amount: amountCents,
    manual_retry_allowed: false,
  };
  const signed = new URLSearchParams(query);
  signed.sort();
  const signature = { signature: sign(signed.toString()), signature_algorithm: 'HMAC-SHA512' };
  return withQuery(returnUrl, { ...query, ...signature });
}

function withQuery(address, query) {
  const url = new URL(address);
  for (const [name, value] of Object.entries(query)) url.searchParams.append(name, value);
  return url.href;
}
