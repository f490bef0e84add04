import axios from 'axios';
import { toApiError } from './errors.js';
import { createObservable } from './live/observable.js';

const TIMEOUT_MS = 15_000;
const PROBE_TIMEOUT_MS = 5000;

// A proxy answers for a server that is down, with a 5xx of its own.
const isFromServer = (response) => response?.status < 500;

/**
 * The one place that knows the server's address, the bearer header, the time-out and the shape
 * of an error. Calls resolve to the reply's body, reject with an ApiError, and are never repeated.
 */
export function createClient({ baseUrl, getToken, getLanguage, onSignedOut, adapter }) {
  const http = axios.create({ baseURL: baseUrl, timeout: TIMEOUT_MS, adapter });
  const probe = http.create({ timeout: PROBE_TIMEOUT_MS });
  const contactListeners = new Set();
  const clockOffset = createObservable(0);

  function followServerClock(response) {
    const serverTime = Date.parse(response?.headers['x-server-time']);
    if (serverTime) clockOffset.set(serverTime - Date.now());
  }

  function reportContact(response) {
    contactListeners.forEach((listener) => listener(isFromServer(response)));
  }

  // A late 401 for an earlier sign-in must not end the present one.
  const usedPresentToken = (request) => request.headers.Authorization === `Bearer ${getToken()}`;

  http.interceptors.request.use((request) => {
    const token = getToken();
    if (token) request.headers.Authorization = `Bearer ${token}`;
    request.headers['Accept-Language'] = getLanguage();
    return request;
  });

  http.interceptors.response.use(
    (response) => {
      followServerClock(response);
      reportContact(response);
      return response.data;
    },
    (error) => {
      followServerClock(error.response);
      if (!axios.isCancel(error)) reportContact(error.response);
      if (error.response?.status === 401 && usedPresentToken(error.config)) onSignedOut();
      throw toApiError(error);
    },
  );

  return {
    http,
    clockOffset,
    serverNow: () => new Date(Date.now() + clockOffset.get()),
    /** After each call, `listener` hears whether the server answered it. */
    onContact: (listener) => contactListeners.add(listener),
    isServerUp: async () =>
      isFromServer(await probe.get('/health').catch((error) => error.response)),
  };
}

/** Request options under which the server does a repeated call only once. */
export function once(idempotencyKey) {
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}
