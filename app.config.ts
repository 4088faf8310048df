import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';
import { version } from './package.json';

const BRAND_COLOR = '#1D1283';
const APPLICATION_ID = 'app.worklane.mobile';

// Android limits AsyncStorage to 6 MB by default. The outbox needs room beside the query cache.
const withLargerAsyncStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const otherEntries = gradleConfig.modResults.filter(
      (entry) => entry.type !== 'property' || entry.key !== key,
    );
    return {
      ...gradleConfig,
      modResults: [...otherEntries, { type: 'property', key, value: '64' }],
    };
  });

const config: ExpoConfig = {
  name: 'Worklane',
  slug: 'worklane',
  version,
  scheme: 'worklane',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      // The share sheet's "Save Image" action needs this description.
      NSPhotoLibraryAddUsageDescription: 'Worklane adds a photo to your library when you save it.',
      NSLocalNetworkUsageDescription: 'Worklane connects to your company’s server on this network.',
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // The project template and libraries declare these for features that the app doesn't use.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#FFFFFF',
    },
  },
  // Without a project id, the app works but receives no push messages.
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: [
    'expo-font',
    'expo-localization',
    '@react-native-community/datetimepicker',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Worklane uses the camera to photograph receipts and documents.',
        photosPermission:
          'Worklane uses the photos you choose as attachments, receipts or your profile photo.',
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'updates' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 112, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default withLargerAsyncStorage(config);
