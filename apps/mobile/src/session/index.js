export { SessionProvider, useApi, useSession } from './SessionProvider';
export { useProfile, useUpdateProfile } from './useProfile';
export { useServerNow } from './useServerNow';
export { useToday } from './useToday';
