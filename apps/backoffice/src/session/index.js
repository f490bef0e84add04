export {
  useApi,
  useConnection,
  useLiveStatus,
  useProfile,
  useSendOnce,
  useSession,
  useToday,
  useUpdateProfile,
  useWorkplace,
} from '@battigia/app-kit';
export { useIsOnline } from './useIsOnline';
