const { version } = require('./package.json');
const englishPermissions = require('./src/i18n/permissions/en.json').ios;
const { colors } = require('./src/theme/tokens.json');

const applicationId = process.env.AANGAN_APPLICATION_ID ?? 'org.aangan.app';

module.exports = {
  name: 'Aangan',
  slug: 'aangan',
  scheme: 'aangan',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './src/i18n/permissions/en.json', hi: './src/i18n/permissions/hi.json' },
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: applicationId,
    googleServicesFile: process.env.AANGAN_GOOGLE_SERVICES_FILE,
    // Keeps cached member details out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.light.accent,
    },
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-localization',
    '@react-native-community/datetimepicker',
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: colors.light.accent,
        defaultChannel: 'default',
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: englishPermissions.NSCalendarsUsageDescription,
        remindersPermission: false,
      },
    ],
    // Google's map view crashes without a key. With an invalid one, it shows pins and no tiles.
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.AANGAN_MAPS_API_KEY ?? 'unset' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: colors.light.background,
        dark: { backgroundColor: colors.dark.background },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: englishPermissions.NSCameraUsageDescription,
        photosPermission: englishPermissions.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishPermissions.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The App Store requires this text, because expo-location links the motion framework.
        motionUsagePermission: englishPermissions.NSMotionUsageDescription,
      },
    ],
  ],
};
