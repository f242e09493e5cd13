import type { ExpoConfig } from 'expo/config';

const brand = '#047857';
const appId = 'app.citymarket';
const apiUrl = process.env.EXPO_PUBLIC_API_URL;

const names = { en: 'City Market', ar: 'سوق المدينة' };

const reasons = {
  camera: {
    en: 'To photograph your products and documents, and to scan tickets at the door.',
    ar: 'لتصوير منتجاتك ومستنداتك، ولمسح التذاكر عند الدخول.',
  },
  photos: {
    en: 'To add photos of your products and documents.',
    ar: 'لإضافة صور منتجاتك ومستنداتك.',
  },
  location: {
    en: 'To place your address on the map and show what is near you.',
    ar: 'لتحديد عنوانك على الخريطة وعرض ما هو قريب منك.',
  },
  deliveryLocation: {
    en: 'While you deliver an order, your customer sees you approach, even with the screen off.',
    ar: 'ليتابع الزبون موقعك أثناء توصيل طلبه، حتى والشاشة مطفأة.',
  },
};

function systemText(language: 'en' | 'ar'): Record<'ios' | 'android', Record<string, string>> {
  return {
    android: { app_name: names[language] },
    ios: {
      CFBundleDisplayName: names[language],
      NSCameraUsageDescription: reasons.camera[language],
      NSPhotoLibraryUsageDescription: reasons.photos[language],
      NSLocationWhenInUseUsageDescription: reasons.location[language],
      NSLocationAlwaysAndWhenInUseUsageDescription: reasons.deliveryLocation[language],
      NSLocationAlwaysUsageDescription: reasons.deliveryLocation[language],
    },
  };
}

const config: ExpoConfig = {
  name: names.en,
  slug: 'city-market',
  scheme: 'citymarket',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: systemText('en'), ar: systemText('ar') },
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: brand,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: brand },
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { apiUrl },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: brand },
    ],
    // `supportsRTL` would reset the direction to the device's at each start on iOS.
    ['expo-localization', { supportedLocales: ['ar', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: brand }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: reasons.location.en,
        locationAlwaysAndWhenInUsePermission: reasons.deliveryLocation.en,
        locationAlwaysPermission: reasons.deliveryLocation.en,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: reasons.photos.en,
        cameraPermission: reasons.camera.en,
        microphonePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: reasons.camera.en,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    'expo-font',
    'expo-image',
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    'react-native-compressor',
  ],
};

export default config;
