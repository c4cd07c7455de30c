const { withEntitlementsPlist } = require('expo/config-plugins');
const { expo } = require('./app.json');
const privacyManifests = require('./privacyManifest.json');
const { ios: permissionTexts } = require('./src/i18n/en/native.json');

/** Xcode and Gradle evaluate this file with NODE_ENV=production when they bundle a release. */
function assertReleaseApiUrl({ NODE_ENV, EXPO_PUBLIC_API_URL = '' }) {
  if (NODE_ENV === 'production' && !/^https:\/\/\S+$/.test(EXPO_PUBLIC_API_URL)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL in a release build, but is "${EXPO_PUBLIC_API_URL}"`,
    );
  }
}

/** expo-notifications adds the push entitlement, which local notifications do not need. */
function removePushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

function listPlugins() {
  const cameraOptions = {
    cameraPermission: permissionTexts.NSCameraUsageDescription,
    microphonePermission: false,
  };
  return [
    // Plugins edit a file in reverse order, so this one runs last.
    removePushEntitlement,
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 112, backgroundColor: '#061426' }],
    ['expo-localization', { supportedLocales: Object.keys(expo.locales) }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#F59E0B' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { ...cameraOptions, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    [
      'expo-image-picker',
      { ...cameraOptions, photosPermission: permissionTexts.NSPhotoLibraryUsageDescription },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-build-properties',
      {
        // react-native-pdf and React Native both ship this library.
        android: { packagingOptions: { pickFirst: ['**/libc++_shared.so'] } },
        ios: { enableSceneSupport: true },
      },
    ],
  ];
}

module.exports = function buildAppConfig({ config }) {
  assertReleaseApiUrl(process.env);
  return { ...config, ios: { ...config.ios, privacyManifests }, plugins: listPlugins() };
};
