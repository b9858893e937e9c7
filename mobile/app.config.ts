import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';

const environment = process.env as Record<string, string | undefined>;

const APPLICATION_ID = 'app.crosslane.mobile';
const BUILD_NUMBER = Number(environment.CROSSLANE_BUILD_NUMBER || 1);
const MAX_SHARED_ITEM_COUNT = 1_000;

const CAMERA_USAGE = 'Crosslane uses the camera to scan the pairing code of another device.';
const PHOTOS_USAGE = 'Crosslane shows your photos and videos so that you can send the originals.';

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APPLICATION_ID,
  buildNumber: String(BUILD_NUMBER),
  supportsTablet: true,
  icon: {
    light: './assets/icons/icon.png',
    dark: './assets/icons/icon-dark.png',
    tinted: './assets/icons/icon-tinted.png',
  },
  infoPlist: {
    NSBonjourServices: ['_crosslane._tcp'],
    NSLocalNetworkUsageDescription: 'Crosslane finds your devices on this network and sends files directly to them.',
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    // Together, these two show received files in the Files app.
    UIFileSharingEnabled: true,
    LSSupportsOpeningDocumentsInPlace: true,
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    // The backend stores both, and only for a user who signs in.
    NSPrivacyCollectedDataTypes: ['EmailAddress', 'DeviceID'].map((dataType) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
    NSPrivacyAccessedAPITypes: Object.entries({
      FileTimestamp: ['C617.1', '3B52.1'],
      DiskSpace: ['E174.1', '85F4.1'],
      UserDefaults: ['CA92.1', '1C8F.1'],
      SystemBootTime: ['35F9.1'],
    }).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  },
};

const android: ExpoConfig['android'] = {
  package: APPLICATION_ID,
  versionCode: BUILD_NUMBER,
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './assets/icons/adaptive-foreground.png',
    backgroundImage: './assets/icons/adaptive-background.png',
    monochromeImage: './assets/icons/adaptive-monochrome.png',
  },
  // Libraries declare the others. ACCESS_LOCAL_NETWORK applies from Android 17.
  permissions: [
    'android.permission.ACCESS_LOCAL_NETWORK',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CHANGE_WIFI_MULTICAST_STATE',
    'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.WAKE_LOCK',
  ],
  blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
};

const plugins: ExpoConfig['plugins'] = [
  [
    'expo-build-properties',
    {
      android: {
        // TLS 1.3 needs Android 10.
        minSdkVersion: 29,
        // The mDNS responder of react-native-zeroconf finds these classes by name, and the library ships no rule.
        extraProguardRules: '-keep class com.github.druk.dnssd.** { *; }',
      },
    },
  ],
  ['expo-dev-client', { addGeneratedScheme: false }],
  ['expo-camera', { cameraPermission: CAMERA_USAGE, microphonePermission: false, recordAudioAndroid: false }],
  // cameraPermission: false would also block the camera for QR scanning.
  [
    'expo-image-picker',
    { photosPermission: PHOTOS_USAGE, cameraPermission: CAMERA_USAGE, microphonePermission: false },
  ],
  [
    'expo-media-library',
    {
      photosPermission: PHOTOS_USAGE,
      savePhotosPermission: 'Crosslane saves the photos and videos that you receive to your library.',
      // Without it, Android removes the location from every original.
      isAccessMediaLocationEnabled: true,
      preventAutomaticLimitedAccessAlert: true,
      granularPermissions: ['photo', 'video'],
    },
  ],
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  [
    'expo-sharing',
    {
      ios: {
        enabled: true,
        appGroupId: `group.${APPLICATION_ID}`,
        extensionBundleIdentifier: `${APPLICATION_ID}.share`,
        activationRule: {
          supportsText: true,
          supportsWebUrlWithMaxCount: 1,
          supportsImageWithMaxCount: MAX_SHARED_ITEM_COUNT,
          supportsMovieWithMaxCount: MAX_SHARED_ITEM_COUNT,
          supportsFileWithMaxCount: MAX_SHARED_ITEM_COUNT,
        },
      },
      android: { enabled: true, singleShareMimeTypes: ['*/*'], multipleShareMimeTypes: ['*/*'] },
    },
  ],
  [
    'expo-splash-screen',
    {
      image: './assets/icons/splash.png',
      imageWidth: 112,
      backgroundColor: '#FFFFFF',
      dark: { image: './assets/icons/splash.png', backgroundColor: '#000000' },
      android: { backgroundColor: '#FAF9FF', dark: { backgroundColor: '#111319' } },
    },
  ],
  'react-native-quick-crypto',
  './plugins/with-android-resources.ts',
  './plugins/with-material-dialogs.ts',
  './plugins/with-removed-components.ts',
  './plugins/with-transfer-service.ts',
];

const config: ExpoConfig = {
  name: 'Crosslane',
  slug: 'crosslane',
  scheme: 'crosslane',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  icon: './assets/icons/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: '#1B54F0',
  extra: { serverUrl: environment.CROSSLANE_SERVER_URL || undefined },
  ios,
  android,
  plugins,
};

export default config;
