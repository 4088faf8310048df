import { Linking } from 'react-native';
import { logFailure } from '../utils/app-error';
import type { Unsubscribe } from './notification-service';

export function addNativeLinkListener(listener: (url: string) => void): Unsubscribe {
  Linking.getInitialURL().then((url) => url && listener(url), logFailure);
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}
