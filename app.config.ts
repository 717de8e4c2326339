import tokens from '@vialo/design-tokens/tokens.json';
import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

const environment = z
  .object({
    API_URL: z.url({ protocol: /^https?$/ }).optional(),
    APP_ID: z.string().default('app.vialo'),
    GOOGLE_SERVICES_FILE: z.string().optional(),
    SENTRY_DSN: z.url().optional(),
    SENTRY_PROJECT: z.string().optional(),
  })
  .parse(process.env);

const brandColor = tokens.colors.light.brand;

const config: ExpoConfig = {
  name: 'Vialo',
  slug: 'vialo',
  version: '1.0.0',
  scheme: 'vialo',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  locales: {
    fr: {
      ios: {
        NSCameraUsageDescription:
          'Vialo utilise l’appareil photo pour scanner le QR code d’un vélo.',
        NSLocationWhenInUseUsageDescription:
          'Vialo utilise votre position pour calculer vos trajets et afficher ce qui vous entoure.',
        NSMotionUsageDescription: 'Vialo n’utilise pas vos données de mouvement.',
      },
    },
  },
  ios: {
    bundleIdentifier: environment.APP_ID,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: environment.APP_ID,
    googleServicesFile: environment.GOOGLE_SERVICES_FILE,
    // A backup would restore cached tickets on a phone that does not hold their seeds.
    allowBackup: false,
    // Added by Expo's template and modules for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      backgroundColor: brandColor,
    },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-asset',
    'expo-font',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    [
      'expo-camera',
      {
        cameraPermission: 'Vialo uses the camera to scan the QR code of a bike.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Vialo uses your location to plan journeys and show what is nearby.',
        // Never requested, but the App Store rejects a binary that links Core Motion without it.
        motionUsagePermission: 'Vialo does not use your motion activity.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/brand/notification-icon.png',
        color: brandColor,
        defaultChannel: 'default',
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/brand/splash-icon.png', imageWidth: 160, backgroundColor: brandColor },
    ],
    // The plugin only uploads source maps, and fails a build that has no Sentry project.
    ...(environment.SENTRY_PROJECT ? ['@sentry/react-native/expo'] : []),
  ],
  extra: { apiUrl: environment.API_URL, sentryDsn: environment.SENTRY_DSN },
};

export default config;
