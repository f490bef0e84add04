/** What a route returns or throws when its status is not 200. */
export class Reply {
  constructor(status, body = '') {
    this.status = status;
    this.body = body;
  }
}

export const NO_CONTENT = new Reply(204);

export const refusal = (status, code, details) =>
  new Reply(status, { code, message: code, ...details });

export function found(thing) {
  if (!thing) throw refusal(404, 'not_found');
  return thing;
}

export const pageOf = (items, more) => ({ items, nextCursor: null, ...more });
