export { useLiveStatus } from '@battigia/app-kit';
export { OfflineBanner } from './OfflineBanner';
export { OfflineHint } from './OfflineHint';
export { useIsOnline } from './useIsOnline';
export { useIsSaved } from './useIsSaved';
export { useLiveFeed, useWatchBeach } from './useLiveFeed';
export { useNetworkWatch } from './useNetworkWatch';
