import './i18n';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { AxiosAdapter } from 'axios';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { ErrorBoundary } from './components/ErrorBoundary';
import { RootView } from './components/screen/RootView';
import { PendingLinkProvider } from './contexts/PendingLinkProvider';
import { SessionProvider } from './contexts/SessionProvider';
import { ThemeProvider } from './contexts/ThemeProvider';
import { DeviceServicesContext, type DeviceServices } from './device/device-services';
import { RootNavigator } from './navigation/RootNavigator';
import { fontAssets } from './theme';

void preventAutoHideAsync();

export interface AppProps {
  services: DeviceServices;
  /** The server for users who have not entered a company server. */
  defaultServerUrl: string | null;
  httpAdapter?: AxiosAdapter;
}

export function App({ services, ...sessionOptions }: AppProps): ReactElement | null {
  const [hasLoadedFonts, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  if (!hasLoadedFonts && !fontError) {
    return null;
  }
  return (
    <DeviceServicesContext value={services}>
      <ThemeProvider>
        <RootView>
          <PendingLinkProvider>
            <ErrorBoundary onError={hideSplashScreen}>
              <SessionProvider secureStore={services.secureStore} {...sessionOptions}>
                <RootNavigator />
              </SessionProvider>
            </ErrorBoundary>
          </PendingLinkProvider>
        </RootView>
      </ThemeProvider>
    </DeviceServicesContext>
  );
}
