import { use, useRef } from 'react';
import { SessionContext } from './context.js';

/**
 * Wraps `send(request, idempotencyKey)`. A request keeps its key until the server has answered it,
 * so repeating one whose answer was lost does not do the thing twice.
 */
export function useSendOnce(send) {
  const { newKey } = use(SessionContext);
  const unanswered = useRef(null);

  return async (request) => {
    const body = JSON.stringify(request);
    if (unanswered.current?.body !== body) unanswered.current = { body, key: newKey() };
    try {
      const answer = await send(request, unanswered.current.key);
      unanswered.current = null;
      return answer;
    } catch (error) {
      if (error.isRefusal) unanswered.current = null;
      throw error;
    }
  };
}
