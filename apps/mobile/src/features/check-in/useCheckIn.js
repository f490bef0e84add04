import { useLookUp, useSaleChange } from '@battigia/app-kit';
import { useState } from 'react';
import { useAdmit } from './useAdmit';

/** The gate. `guest` is the last party let in: the `bookings` checked in here, and `companions`. */
export function useCheckIn() {
  const [guest, setGuest] = useState(null);
  const [isGuestShown, setGuestShown] = useState(false);
  const change = useSaleChange(guest?.orderId, 'markArrivals');
  const update = (facts) => setGuest((known) => ({ ...known, ...facts }));

  const lookUp = useLookUp(useAdmit(), {
    onMutate: putGuestAway,
    onSuccess({ companions, dueCents, ...booking }) {
      const { orderId, customerName } = booking;
      setGuest({ orderId, customerName, dueCents, companions, bookings: [booking], arrived: true });
      setGuestShown(true);
    },
  });

  function putGuestAway() {
    setGuestShown(false);
    change.reset();
  }

  function mark(bookings, arrived) {
    setGuestShown(true);
    change.mutate(
      { bookingIds: bookings.map((booking) => booking.id), arrived },
      { onSuccess: () => update({ bookings, arrived, companions: [] }) },
    );
  }

  return {
    lookUp,
    change,
    guest,
    isGuestShown,
    isBusy: lookUp.isPending || change.isPending,
    isIdle: lookUp.isIdle && !isGuestShown,
    admitCompanions: () => mark([...guest.bookings, ...guest.companions], true),
    undo: () => mark(guest.bookings, false),
    notePayment: ({ dueCents }) => update({ dueCents }),
    next() {
      putGuestAway();
      lookUp.reset();
    },
  };
}
