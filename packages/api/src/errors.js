/** `code` is the server's, or `timeout`, `unreachable` or `server_error` when it gave none. */
export class ApiError extends Error {
  constructor({ code, message = code, ...details }, status) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }

  /** False when the server may have acted although no good answer came back. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500;
  }
}

export function toApiError({ response, code }) {
  if (response) {
    const body = response.data?.code ? response.data : { code: 'server_error' };
    return new ApiError(body, response.status);
  }
  const timedOut = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
  return new ApiError({ code: timedOut ? 'timeout' : 'unreachable' });
}
