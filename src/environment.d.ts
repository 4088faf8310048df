// Expo replaces these expressions with their values at build time.
declare const process: { env: { EXPO_PUBLIC_API_URL?: string } };

// React Native's FormData also accepts a file by its URI.
interface FormData {
  append(name: string, value: { uri: string; name: string; type: string }): void;
}
