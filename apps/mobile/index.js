import { registerRootComponent } from 'expo';
import { App } from './src/app/App';
import { apiUrl } from './src/platform/apiUrl';
import { reportCrash } from './src/platform/crashReports';
import { keepAppOffline } from './src/platform/offlineShell';
import { pushChannel } from './src/platform/pushChannel';

function Battigia() {
  return <App apiUrl={apiUrl} pushChannel={pushChannel} reportCrash={reportCrash} />;
}

keepAppOffline();
registerRootComponent(Battigia);
