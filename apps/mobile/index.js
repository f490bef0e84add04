import { registerRootComponent } from 'expo';
import { App } from './src/app/App';
import { apiUrl } from './src/platform/apiUrl';

function Battigia() {
  return <App apiUrl={apiUrl} />;
}

registerRootComponent(Battigia);
