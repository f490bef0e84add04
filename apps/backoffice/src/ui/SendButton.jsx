import { Button } from '@mantine/core';
import { useIsOnline } from '../session';

/** A button that writes to the server. It waits for the connection, while `OfflineNotice` says why. */
export function SendButton({ disabled, ...props }) {
  const isOnline = useIsOnline();
  return <Button disabled={disabled || !isOnline} {...props} />;
}
