import type { ExpoConfig } from 'expo/config';

const BLUE = '#0069B4';
const APP_ID = process.env.NOTARY_APP_ID ?? 'vn.notary.app';
const NAME = { vi: 'Công chứng số', en: 'Digital Notary' };
const CAMERA_REASON = {
  vi: 'Máy ảnh dùng để chụp thẻ căn cước, khuôn mặt, giấy tờ và quét mã trên văn bản.',
  en: 'The camera photographs your ID card, your face and your papers, and scans the code on a deed.',
};

const PHOTOS_REASON = {
  vi: 'Bạn có thể chọn ảnh giấy tờ đã chụp sẵn trong thư viện.',
  en: 'You can pick photos of your papers from your library.',
};

const systemTexts = (language: keyof typeof NAME): Record<'ios' | 'android', object> => ({
  ios: {
    CFBundleDisplayName: NAME[language],
    NSCameraUsageDescription: CAMERA_REASON[language],
    NSPhotoLibraryUsageDescription: PHOTOS_REASON[language],
  },
  android: { app_name: NAME[language] },
});

/** The settings are described in docs/phone-app.md. The pinning plugin checks them at prebuild. */
const server = {
  apiUrl: (process.env.NOTARY_API_URL ?? 'http://127.0.0.1:8080').trim().replace(/\/+$/, ''),
  pins: process.env.NOTARY_API_PINS ?? '',
  development: process.env.NOTARY_BUILD === 'development',
};

export default {
  name: NAME.vi,
  slug: 'notary',
  scheme: 'notary',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  // For a language with no texts of its own, iOS takes the English ones before the defaults.
  locales: { vi: systemTexts('vi'), en: systemTexts('en') },
  // The PDF viewer needs Safari 18.
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, deploymentTarget: '18.0' },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BLUE,
    },
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ].map(name => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  // The router draws every open screen again at each move, so their parts must be memoised.
  experiments: { baseUrl: '/app', reactCompiler: true },
  extra: { apiUrl: server.apiUrl, router: { sitemap: false } },
  plugins: [
    ['./plugins/with-pinning.cjs', server],
    './plugins/with-no-outside-services.cjs',
    'expo-router',
    'expo-font',
    'expo-sharing',
    'expo-status-bar',
    'expo-background-task',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['vi', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON.vi,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_REASON.vi,
        cameraPermission: CAMERA_REASON.vi,
        microphonePermission: false,
      },
    ],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: BLUE }],
    [
      'expo-build-properties',
      {
        // The inspector sends requests through a session of its own, which pins do not cover.
        android: { networkInspector: false },
        // Built with Xcode 27, an app without scenes is stopped at launch.
        ios: { networkInspector: false, enableSceneSupport: true },
      },
    ],
  ],
} satisfies ExpoConfig;
