import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#0a7ea4';
const IDENTIFIER = process.env.APP_IDENTIFIER ?? 'com.shelfround.app';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';
const MAPS_KEY = process.env.ANDROID_MAPS_KEY;
const CAMERA_USE =
  'Shelfround takes shelf photos and scans barcodes and price labels when you ask.';

const config: ExpoConfig = {
  name: 'Shelfround',
  slug: 'shelfround',
  scheme: 'shelfround',
  version: '0.6.1',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: IDENTIFIER,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Plain HTTP is left to the local network, where a development build finds its bundler.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        'Shelfround syncs with your company’s server when that is on this network.',
    },
  },
  android: {
    package: IDENTIFIER,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    // Expo's template and libraries add these. The system's pickers need none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
  },
  extra: { hasMapsKey: Boolean(MAPS_KEY) },
  plugins: [
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY }],
    'expo-sqlite',
    [
      'react-native-ble-plx',
      {
        bluetoothAlwaysPermission:
          'Shelfround connects to your receipt printer and barcode scanner.',
      },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_USE, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Shelfround attaches the photos that you choose.',
        cameraPermission: CAMERA_USE,
        microphonePermission: false,
      },
    ],
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Shelfround shows your events beside your visits. They never leave this phone.',
        remindersPermission: false,
      },
    ],
    // Its backup rules also keep the database and files out of Android's phone-to-phone transfer.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Shelfround shows nearby customers and records where you check in, sell, collect and deliver.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};

export default config;
