export {
  useApi,
  useClockReading,
  useConnection,
  useProfile,
  useProfileChange,
  useSendOnce,
  useServerNow,
  useSession,
  useToday,
  useUpdateProfile,
} from '@battigia/app-kit';
export { SessionProvider } from './SessionProvider';
