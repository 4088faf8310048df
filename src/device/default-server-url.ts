import Constants from 'expo-constants';

const DEVELOPMENT_SERVER_PORT = 4000;

/** Returns EXPO_PUBLIC_API_URL, or in development the server on Metro's host, or null. */
export function getDefaultServerUrl(): string | null {
  if (process.env.EXPO_PUBLIC_API_URL) {
    return process.env.EXPO_PUBLIC_API_URL;
  }
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return __DEV__ && metroHost ? `http://${metroHost}:${DEVELOPMENT_SERVER_PORT}` : null;
}
