export { SessionProvider, useApi, useConnection, useSession } from './SessionProvider';
export { useClockReading } from './useClockReading';
export { useProfile, useUpdateProfile } from './useProfile';
export { useSendOnce } from './useSendOnce';
export { useServerNow } from './useServerNow';
export { useToday } from './useToday';
