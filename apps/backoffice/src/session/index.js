export {
  useApi,
  useConnection,
  useLiveStatus,
  useProfile,
  useSendOnce,
  useServerNow,
  useSession,
  useToday,
  useUpdateProfile,
} from '@battigia/app-kit';
export { useEstablishment } from './establishment';
export { useIsOnline } from './useIsOnline';
