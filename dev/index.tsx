import '@expo/metro-runtime';
import './browser-shims';
import './text-input-state';
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { browserServices } from './browser-services';

// Metro serves the preview beside the server on port 4000. The static build shares the API's origin.
const localServerUrl = __DEV__ ? `http://${location.hostname}:4000` : location.origin;

registerRootComponent(() => (
  <App
    services={browserServices}
    defaultServerUrl={process.env.EXPO_PUBLIC_API_URL ?? localServerUrl}
  />
));
