import { CardProcessorError } from '../../modules/payments/card-processor.js';

// The gateway gives a silent processor 30 seconds before it answers for it.
const TIMEOUT_MS = 35_000;

const NOT_FOUND = 'HE_02';

export function createClient({ gatewayUrl, gatewayApiKey }) {
  async function exchange(method, path, body, headers) {
    const response = await fetch(gatewayUrl + path, {
      method,
      headers: { 'api-key': gatewayApiKey, 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
      // A redirect would carry the key to wherever it points.
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (response.ok) return response.json();

    // A proxy in front of the gateway answers with HTML.
    const answer = await response.json().catch(() => null);
    throw new CardProcessorError(answer?.error?.code ?? `HTTP ${response.status}`, {
      isThrottled: response.status === 429,
    });
  }

  async function call(...request) {
    try {
      return await exchange(...request);
    } catch (error) {
      if (error instanceof CardProcessorError) throw error;
      throw new CardProcessorError(error.cause?.code ?? error.name);
    }
  }

  return {
    post: (path, body, headers) => call('POST', path, body, headers),

    /** Null when the gateway does not know it. */
    find: (path) =>
      call('GET', path).catch((error) => {
        if (error.code === NOT_FOUND) return null;
        throw error;
      }),
  };
}
