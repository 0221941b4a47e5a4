// Lets this file import TypeScript sources.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { version } from './package.json';
import { colors } from './src/theme/colors';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
  throw new Error(`A release build requires an https:// EXPO_PUBLIC_API_URL; received ${apiUrl}`);
}

const APPLICATION_ID = 'com.drumway.app';
const LOCATION_PURPOSE = 'Drumway shares your truck’s location with dispatch while you work.';

// Without a key, Android's map crashes the app. With an invalid one, it only shows no tiles.
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY || 'unset';

/** Notifications are local, and a free Apple account cannot sign an app that asks for APNs. */
const withoutRemoteNotifications: ConfigPlugin = (baseConfig) =>
  withEntitlementsPlist(baseConfig, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** The app is in English, so a phone set to Arabic or Hebrew must not mirror it. */
const withLeftToRightLayout: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] =
      'false';
    return mod;
  });

const config: ExpoConfig = {
  name: 'Drumway',
  slug: 'drumway',
  scheme: 'drumway',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  // Android applies it through expo-system-ui. Otherwise its dialogs follow the dark theme.
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  // Not inlined from process.env: Metro's cache would keep the address of an earlier build.
  extra: { apiUrl },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the company's cached data, and replay the outbox on another device.
    allowBackup: false,
    // Expo's template declares both. WRITE_EXTERNAL_STORAGE stays for the camera before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: colors.primary,
    },
  },
  plugins: [
    'expo-background-task',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Drumway takes photos of delivery notes, and for the service desk.',
        photosPermission: 'Drumway sends the photos that you choose.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        // The next three are never requested. App Store Connect wants a text for each linked API.
        motionUsagePermission: 'Drumway does not use motion data.',
        locationAlwaysPermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.primary }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: colors.primary },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
};

export default withLeftToRightLayout(withoutRemoteNotifications(config));
