import { App } from '@battigia/mobile/src/app/App';
import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { acceptDeskLogins } from './deskLogins';
import { relayDeskPushes } from './deskPushes';
import { MailBanner } from './MailBanner';
import { createMemoryPushChannel } from './memoryPushChannel';

const deskUrl = process.env.EXPO_PUBLIC_DESK_URL;
const pushChannel = createMemoryPushChannel();

function DevApp() {
  return (
    <SafeAreaProvider>
      <App apiUrl={process.env.EXPO_PUBLIC_API_URL} pushChannel={pushChannel} />
      <MailBanner deskUrl={deskUrl} />
    </SafeAreaProvider>
  );
}

acceptDeskLogins();
relayDeskPushes(deskUrl, pushChannel);
registerRootComponent(DevApp);
