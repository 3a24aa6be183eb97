const { WarningAggregator, withGradleProperties, withInfoPlist } = require('expo/config-plugins');
const englishTexts = require('./assets/locales/en.json');

/** Six years of records take about 50 MB, and Android's default limit is 6 MB. */
const ASYNC_STORAGE_SIZE_MB = 256;

function withAsyncStorageSize(config) {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [
      ...gradleConfig.modResults.filter((item) => item.key !== key),
      { type: 'property', key, value: String(ASYNC_STORAGE_SIZE_MB) },
    ],
  }));
}

function withMissingClientIdWarning(config) {
  return withInfoPlist(config, (plistConfig) => {
    WarningAggregator.addWarningIOS(
      'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
      'Google sign-in needs this variable at build time. Set it and run prebuild again.',
    );
    return plistConfig;
  });
}

/** Google's URL scheme is the iOS client id in reverse. */
function getGoogleSignInPlugin(iosClientId) {
  const iosUrlScheme = iosClientId?.split('.').reverse().join('.');
  return iosUrlScheme
    ? ['@react-native-google-signin/google-signin', { iosUrlScheme }]
    : withMissingClientIdWarning;
}

module.exports = {
  name: 'Futaba',
  slug: 'futaba',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', ja: './assets/locales/ja.json' },
  ios: {
    bundleIdentifier: 'app.futaba',
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: 'app.futaba',
    // A backup would copy the signed-in session and health records off the phone.
    allowBackup: false,
    // The template and libraries declare these. The camera needs WRITE_EXTERNAL_STORAGE up to Android 9.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
  },
  plugins: [
    withAsyncStorageSize,
    getGoogleSignInPlugin(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    '@react-native-community/datetimepicker',
    'expo-apple-authentication',
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#4c5bcb' }],
    [
      'expo-image-picker',
      {
        photosPermission: englishTexts.ios.NSPhotoLibraryUsageDescription,
        cameraPermission: englishTexts.ios.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#6559ba',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#11131d' },
      },
    ],
  ],
};
