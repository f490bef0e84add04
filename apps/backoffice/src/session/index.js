export {
  useApi,
  useConnection,
  useLiveStatus,
  useProfile,
  useSendOnce,
  useSession,
  useToday,
  useUpdateProfile,
  useWorkplace as useEstablishment,
} from '@battigia/app-kit';
export { useIsOnline } from './useIsOnline';
