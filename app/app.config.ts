import type { ExpoConfig } from 'expo/config';

const camera = 'Usamos la cámara para escanear entradas y para sacar fotos de tus eventos.';

const config: ExpoConfig = {
  name: 'Wine Events',
  slug: 'wine-events',
  // The contract's APP_SCHEME: the server's return pages open it.
  scheme: 'wineevents',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'ar.wineevents.app', supportsTablet: true },
  android: { package: 'ar.wineevents.app' },
  // Push tokens are issued for this Expo project.
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true } }],
    ['expo-camera', { cameraPermission: camera, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: camera,
        photosPermission: 'Elegí fotos para tus lugares y eventos.',
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
    ['expo-location', { locationWhenInUsePermission: 'Usamos tu ubicación para mostrarte eventos cerca.' }],
    'expo-notifications',
    'expo-secure-store',
    'expo-localization',
  ],
};

export default config;
