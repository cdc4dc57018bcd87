import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const APPLICATION_ID = 'com.festoon.app';
const CANVAS_COLOR = '#121110';
const ASYNC_STORAGE_SIZE_MB = 200;

/** Android's default of 6 MB would be filled by a few large guest lists. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: String(ASYNC_STORAGE_SIZE_MB) },
    ];
    return gradleConfig;
  });

const config: ExpoConfig = {
  name: 'Festoon',
  slug: 'festoon',
  version: '1.0.0',
  scheme: 'festoon',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: CANVAS_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: CANVAS_COLOR,
    },
    // Added by libraries for features that the app does not use. The system photo picker needs no permission.
    blockedPermissions: [
      'android.permission.CAMERA',
      'android.permission.RECORD_AUDIO',
      'android.permission.WRITE_CONTACTS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    // The app is in English only, and its fold layouts use window coordinates, which do not mirror.
    ['expo-localization', { supportsRTL: false }],
    'expo-mail-composer',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: CANVAS_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Festoon shows your contacts so that you can pick guests. Only the people you pick are saved.',
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Festoon adds your event to your calendar, and updates it when your plans change.',
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Festoon adds the photos you choose to your thank-you card.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
};

export default withAsyncStorageSize(config);
