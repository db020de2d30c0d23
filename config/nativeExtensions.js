const { APP_GROUP, APP_KEYCHAIN_GROUP, SHARED_KEYCHAIN_GROUP } = require('./appleIdentifiers');

const FONT_DIRECTORY = './node_modules/@expo-google-fonts/plus-jakarta-sans';
// The shortest period that Android allows.
const WIDGET_UPDATE_PERIOD_MS = 30 * 60 * 1000;

const androidWidgetPlugin = [
  'react-native-android-widget',
  {
    fonts: [
      `${FONT_DIRECTORY}/500Medium/PlusJakartaSans_500Medium.ttf`,
      `${FONT_DIRECTORY}/800ExtraBold/PlusJakartaSans_800ExtraBold.ttf`,
    ],
    widgets: [
      {
        name: 'Hours',
        label: 'My hours',
        description: 'Your volunteer hours this week and this month.',
        previewImage: './widgets/preview.png',
        minWidth: '110dp',
        minHeight: '110dp',
        targetCellWidth: 2,
        targetCellHeight: 2,
        resizeMode: 'horizontal|vertical',
        updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
      },
    ],
  },
];

module.exports = {
  plugins: ['@bacons/apple-targets', './config/withAppOnlyIconSettings', androidWidgetPlugin],
  ios: {
    entitlements: {
      'com.apple.security.application-groups': [APP_GROUP],
      // The first group is the default, which keeps expo-secure-store's entries from the widget.
      'keychain-access-groups': [APP_KEYCHAIN_GROUP, SHARED_KEYCHAIN_GROUP],
    },
    infoPlist: { NSSupportsLiveActivities: true, RespruceKeychainGroup: SHARED_KEYCHAIN_GROUP },
  },
  android: {
    // Expo's template and react-native-blob-util declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  // Compiles modules/ into the app target, where it shares one ActivityAttributes type with targets/.
  experiments: { inlineModules: { watchedDirectories: ['modules'] } },
};
