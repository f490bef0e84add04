/** A request that the server turns down on purpose. Apps translate it by `code`. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export const brokenRule = (code, message, details) => new Refusal(422, code, message, details);

/** Also the answer for what belongs to someone else, so that ids cannot be probed. */
export const notFound = (what) => new Refusal(404, 'not_found', `No such ${what}`);

export const signedOut = () => new Refusal(401, 'signed_out', 'Sign in to continue');

export const busy = () => new Refusal(503, 'busy', 'The server is busy. Try again in a moment.');

export const gatewayUnavailable = () =>
  new Refusal(503, 'gateway_unavailable', 'The card gateway does not answer');

export function found(value, what) {
  if (!value) throw notFound(what);
  return value;
}
