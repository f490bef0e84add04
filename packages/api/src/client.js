import axios from 'axios';
import { toApiError } from './errors.js';

const TIMEOUT_MS = 15_000;

/**
 * The one place that knows the server's address, the bearer header, the time-out and the shape
 * of an error. Calls resolve to the reply's body, reject with an ApiError, and are never repeated.
 */
export function createClient({ baseUrl, getToken, getLanguage, onSignedOut, adapter }) {
  const http = axios.create({ baseURL: baseUrl, timeout: TIMEOUT_MS, adapter });
  let serverClockOffset = 0;

  function followServerClock(response) {
    const serverTime = Date.parse(response?.headers['x-server-time']);
    if (serverTime) serverClockOffset = serverTime - Date.now();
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
      return response.data;
    },
    (error) => {
      followServerClock(error.response);
      if (error.response?.status === 401 && usedPresentToken(error.config)) onSignedOut();
      throw toApiError(error);
    },
  );

  return { http, serverNow: () => new Date(Date.now() + serverClockOffset) };
}

/** Request options under which the server does a repeated call only once. */
export function once(idempotencyKey) {
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}
