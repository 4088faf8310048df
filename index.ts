import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { getDefaultServerUrl } from './src/device/default-server-url';
import { createNativeServices } from './src/device/native-services';

const appProps = { services: createNativeServices(), defaultServerUrl: getDefaultServerUrl() };

registerRootComponent(() => createElement(App, appProps));
