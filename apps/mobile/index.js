import { registerRootComponent } from 'expo';
import { App } from './src/app/App';
import { apiUrl } from './src/platform/apiUrl';
import { withOfflineShell } from './src/platform/offlineShell';
import { pushChannel } from './src/platform/pushChannel';

function Battigia() {
  return <App apiUrl={apiUrl} pushChannel={pushChannel} />;
}

withOfflineShell(() => registerRootComponent(Battigia));
