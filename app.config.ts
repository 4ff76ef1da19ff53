// What the iOS and Android projects are generated from. docs/building.md explains the privacy part.
import { gray, grayDark, orange } from '@radix-ui/colors';
import type { ExpoConfig } from 'expo/config';

import english from './locales/native/en.json';
import { version } from './package.json';

const APP_ID = 'app.figshelf';
const BUILD_NUMBER = 1;
const LOCALES = ['en', 'ko', 'zh-Hans'];

/** Expo's template and libraries ask for these. INTERNET goes in plugins/withOfflineRelease.js. */
const UNUSED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

/** Apple's codes for why the app's libraries call APIs that could identify a device. */
const API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

export default {
  name: 'Figshelf',
  slug: 'figshelf',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LOCALES.map((tag) => [tag, `./locales/native/${tag}.json`])),
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    icon: {
      light: './assets/icon.png',
      dark: './assets/icon-dark.png',
      tinted: './assets/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: orange.orange9,
    },
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      // The picker never asks, but Apple wants a text from every app that links the photo library.
      { photosPermission: english.ios.NSPhotoLibraryUsageDescription, microphonePermission: false },
    ],
    ['expo-localization', { supportedLocales: LOCALES, supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        // Android crops the picture to a circle of this width.
        imageWidth: 192,
        backgroundColor: gray.gray3,
        dark: { image: './assets/splash-dark.png', backgroundColor: grayDark.gray1 },
      },
    ],
    './plugins/withOfflineRelease',
    './plugins/withPlainCamera',
    './plugins/withoutICloudBackup',
  ],
} satisfies ExpoConfig;
