import { NotificationBanner } from './NotificationBanner';
import { useArrivals } from './useArrivals';
import { usePushRegistration } from './usePushRegistration';

/** Lies over the navigator, receiving notifications and showing each as a banner. */
export function Arrivals() {
  const { arrived, dismiss, open } = useArrivals();
  usePushRegistration();
  if (!arrived) return null;
  return (
    <NotificationBanner key={arrived.id} notification={arrived} onOpen={open} onDismiss={dismiss} />
  );
}
