/** An error answer of the gateway's API. */
export class GatewayError extends Error {
  constructor(statusCode, code, message) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }

  get body() {
    const { statusCode, code, message } = this;
    // A body that the gateway cannot read is refused by another layer, in its own words.
    const typeField = statusCode === 400 && code === 'IR_06' ? 'error_type' : 'type';
    return { error: { [typeField]: typeOf(code), message, code } };
  }
}

function typeOf(code) {
  if (code.startsWith('CE_')) return 'connector';
  return code === 'HE_00' ? 'api' : 'invalid_request';
}

export const notFound = (what) => new GatewayError(404, 'HE_02', `No such ${what}`);
export const idUsed = (what) => new GatewayError(400, 'HE_01', `This ${what} id is already used`);
export const unreadable = (message) => new GatewayError(400, 'IR_06', message);
export const ruleBroken = (message) => new GatewayError(422, 'IR_06', message);
export const wrongKey = () => new GatewayError(401, 'IR_01', 'The API key is missing or wrong');
