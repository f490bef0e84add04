import { startGateway } from '../gateway/index.js';

export const PAYS = '4242424242424242';
export const ASKS_FOR_3DS = '4000000000003220';

const CREATE = {
  profile_id: 'pro_ponentino',
  amount: 2500,
  currency: 'EUR',
  capture_method: 'manual',
  authentication_type: 'three_ds',
  payment_link: true,
  session_expiry: 600,
  return_url: 'https://battigia.test/return',
};

/** A stand-in of the test's own, on a frozen clock, with a bare client for its API. */
export async function setUpGateway(t) {
  let now = Date.parse('2027-07-01T09:00:00Z');
  const gateway = await startGateway({ clock: { now: () => new Date(now) } });
  t.after(gateway.stop);

  /** The answer's body, with `refusal` such as `400 IR_14` when it is an error. */
  async function call(path, body, headers) {
    const response = await fetch(gateway.url + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        'api-key': gateway.settings.GATEWAY_API_KEY,
        'content-type': 'application/json',
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const answer = await response.json();
    return { ...answer, refusal: answer.error && `${response.status} ${answer.error.code}` };
  }

  const create = (changes, headers) => call('/payments', { ...CREATE, ...changes }, headers);

  async function open(changes, headers) {
    const { payment_id: id, payment_link: page } = await create(changes, headers);
    return {
      id,
      url: page.link,
      enterCard: (number = PAYS) => gateway.enterCard({ url: page.link, number }),
      retrieve: (query = '') => call(`/payments/${id}${query}`),
      capture: (body = {}) => call(`/payments/${id}/capture`, body),
      cancel: () => call(`/payments/${id}/cancel`, {}),
      refund: (body) => call('/refunds', { payment_id: id, ...body }),
    };
  }

  function pass(milliseconds) {
    now += milliseconds;
    return gateway.idle();
  }

  return { gateway, call, create, open, pass };
}
