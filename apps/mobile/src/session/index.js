export { SessionProvider, useApi, useConnection, useSession } from './SessionProvider';
export { useProfile, useUpdateProfile } from './useProfile';
export { useServerNow } from './useServerNow';
export { useToday } from './useToday';
