import type { ExpoConfig } from 'expo/config';

const AMBER = '#ffb224';
const APP_ID = process.env.APP_ID ?? 'org.example.touringteamorganiser';

const inter = Object.entries({ 400: 'Regular', 600: 'SemiBold', 700: 'Bold' }).map(
  ([weight, name]) => ({
    weight: Number(weight),
    path: `../../node_modules/@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
  }),
);

const config: ExpoConfig = {
  name: 'Touring Team',
  slug: 'touring-team-organiser',
  version: '0.1.0',
  scheme: 'tto',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Without these, canOpenURL says no on a phone that can call.
      LSApplicationQueriesSchemes: ['tel', 'sms', 'mailto'],
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: 'To reach your tour’s server when it is on the same wifi.',
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: AMBER,
    },
    // The cache holds where people sleep, and has no place in a cloud backup.
    allowBackup: false,
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
    ].map((name) => `android.permission.${name}`),
  },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  web: { output: 'single', name: 'Touring Team Organiser' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: AMBER }],
    [
      'expo-font',
      {
        ios: { fonts: inter.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: inter }] },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/mark.png', color: AMBER, defaultChannel: 'default' }],
    '@maplibre/maplibre-react-native',
    './android-manifest-plugin.js',
  ],
};

export default config;
