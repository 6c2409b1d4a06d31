import type { ExpoConfig } from 'expo/config';

const IDENTIFIER = process.env.APP_IDENTIFIER ?? 'app.grademanagement';
const PAGE = { light: '#FFFFFF', dark: '#12161F' };

const PERMISSION_TEXTS = {
  ja: {
    CFBundleDisplayName: '成績管理',
    NSCameraUsageDescription: '成績表を撮影して点数を読み取るためにカメラを使います。',
    NSPhotoLibraryUsageDescription: '成績表の写真を選んで点数を読み取るために使います。',
    NSPhotoLibraryAddUsageDescription: '成績の画像を写真に保存するために使います。',
  },
  en: {
    CFBundleDisplayName: 'Grades',
    NSCameraUsageDescription: 'The camera photographs a report card so that its scores can be read.',
    NSPhotoLibraryUsageDescription: 'You choose a photo of a report card so that its scores can be read.',
    NSPhotoLibraryAddUsageDescription: 'An image of your scores is saved to Photos when you choose to.',
  },
};

const config: ExpoConfig = {
  name: '成績管理',
  slug: 'grade-management',
  scheme: ['grade-management', IDENTIFIER],
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: {
    ja: { ios: PERMISSION_TEXTS.ja, android: { app_name: PERMISSION_TEXTS.ja.CFBundleDisplayName } },
    en: { ios: PERMISSION_TEXTS.en, android: { app_name: PERMISSION_TEXTS.en.CFBundleDisplayName } },
  },
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    // The share sheet's Save Image ends the app unless this text is there.
    infoPlist: { NSPhotoLibraryAddUsageDescription: PERMISSION_TEXTS.ja.NSPhotoLibraryAddUsageDescription },
  },
  android: {
    package: IDENTIFIER,
    // A minor's scores stay out of the phone's cloud backup. Sync is the backup.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#1656B8' },
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker's camera needs it before Android 10.
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'VIBRATE', 'READ_EXTERNAL_STORAGE', 'ACCESS_WIFI_STATE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { bundler: 'metro', output: 'single', lang: 'ja' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: PAGE.light,
        dark: { backgroundColor: PAGE.dark },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.ja.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.ja.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    'expo-apple-authentication',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
