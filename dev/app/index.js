import { App } from '@battigia/mobile/src/app/App';
import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { acceptDeskLogins } from './deskLogins';
import { MailBanner } from './MailBanner';

function DevApp() {
  return (
    <SafeAreaProvider>
      <App apiUrl={process.env.EXPO_PUBLIC_API_URL} />
      <MailBanner deskUrl={process.env.EXPO_PUBLIC_DESK_URL} />
    </SafeAreaProvider>
  );
}

acceptDeskLogins();
registerRootComponent(DevApp);
