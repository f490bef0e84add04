import { isOwed, paidCents } from '@battigia/rules';
import { useState } from 'react';
import { useSaleChange } from './mutations.js';

/** Money that has yet to cross the till. `way` is cash or card while staff are asked to confirm. */
function useTillEntry(sale, action, body, onSuccess) {
  const { mutate, error, isPending } = useSaleChange(sale.id, action);
  const [way, ask] = useState(null);
  const stopAsking = () => ask(null);
  const confirm = () => mutate({ ...body, paidWith: way }, { onSuccess, onSettled: stopAsking });
  return { way, ask, stopAsking, confirm, error, isPending };
}

export function usePaymentDue(sale, onPaid) {
  return { ...useTillEntry(sale, 'takePayment', {}, onPaid), kind: 'due', cents: sale.dueCents };
}

export function useRefundOwed(sale) {
  const owed = sale.bookings.filter(isOwed);
  const entry = useTillEntry(sale, 'handBack', { bookingIds: owed.map(({ id }) => id) });
  return { ...entry, kind: 'owed', cents: paidCents(owed) };
}
