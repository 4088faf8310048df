// Expo replaces these expressions with their values at build time.
declare const process: { env: { EXPO_PUBLIC_API_URL?: string } };
