const appIconPlugin = require('./config/appIconPlugin');
const nativeExtensions = require('./config/nativeExtensions');
const { version } = require('./package.json');

const APPLICATION_ID = 'org.respruce.app';
const SCHEME = 'respruce';
const BRAND_COLOR = '#047857';
const CAMERA_USAGE =
  'Respruce uses the camera for pickup photos, your badge photo and scanning badges.';

module.exports = {
  name: 'Respruce',
  slug: 'respruce',
  version,
  scheme: SCHEME,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    ...nativeExtensions.ios,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Alternate icons are activity aliases, which get the scheme only from this list.
    intentFilters: [
      { action: 'VIEW', category: ['DEFAULT', 'BROWSABLE'], data: [{ scheme: SCHEME }] },
    ],
    ...nativeExtensions.android,
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#F2FAF5',
        dark: { image: './assets/images/splash-dark.png', backgroundColor: '#0E1613' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Respruce uses your location to find the nearest site, and to confirm you are there for receipts and the time clock.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_USAGE, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_USAGE,
        photosPermission: 'Respruce uses the photos you choose for pickups and your badge.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    'expo-background-task',
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
    appIconPlugin,
    ...nativeExtensions.plugins,
  ],
  experiments: nativeExtensions.experiments,
  extra: {
    apiUrl: process.env.API_URL,
    hasMapsKey: {
      ios: Boolean(process.env.GOOGLE_MAPS_IOS_API_KEY),
      android: Boolean(process.env.GOOGLE_MAPS_ANDROID_API_KEY),
    },
  },
};
