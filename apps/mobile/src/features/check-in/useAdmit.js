import { useWorkplace } from '@battigia/app-kit';
import { bookingActions, hasPassed, readCode } from '@battigia/rules';
import { useRef } from 'react';
import { useApi } from '../../session';

/**
 * Gives `admit(code)`, which checks a guest in. When an answer was lost, the next try hears
 * "already checked in" of its own doing, and that resolves as the first try would have.
 */
export function useAdmit() {
  const api = useApi();
  const { id } = useWorkplace();
  const unansweredSince = useRef(new Map());

  async function readAdmitted({ orderId, bookingId }) {
    const sale = await api.desk.order(id, orderId);
    const booking = sale.bookings.find((each) => each.id === bookingId);
    const { companions } = bookingActions(booking, sale);
    return { ...booking, companions, dueCents: sale.dueCents };
  }

  return async (code) => {
    const { shortCode } = readCode(code);
    const earlierTry = unansweredSince.current.get(shortCode);
    const firstTry = earlierTry ?? api.serverNow();
    const isOwnDoing = ({ code: refusal, details }) =>
      refusal === 'already_checked_in' && earlierTry && hasPassed(earlierTry, details.checkedInAt);

    unansweredSince.current.delete(shortCode);
    try {
      return await api.desk
        .checkIn(id, code)
        .catch((error) =>
          isOwnDoing(error) ? readAdmitted(error.details) : Promise.reject(error),
        );
    } catch (error) {
      if (!error.isRefusal) unansweredSince.current.set(shortCode, firstTry);
      throw error;
    }
  };
}
