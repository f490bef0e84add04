export { OfflineBanner } from './OfflineBanner';
export { OfflineHint } from './OfflineHint';
export { useIsOnline } from './useIsOnline';
export { useIsSaved } from './useIsSaved';
export { useLiveFeed, useLiveStatus, useWatchBeach } from './useLiveFeed';
export { useNetworkWatch } from './useNetworkWatch';
