import type { ConfigContext, ExpoConfig } from 'expo/config';
import path from 'node:path';
import { version } from './package.json';

const VARIANTS = {
  production: { name: 'Хапка', applicationId: 'bg.hapka.app', scheme: 'hapka' },
  development: { name: 'Хапка Dev', applicationId: 'bg.hapka.app.dev', scheme: 'hapka.dev' },
};

const PURPOSE_STRINGS = {
  location: 'Хапка използва приблизителното ти местоположение, за да потърси на картата къде наблизо има това ястие.',
  camera: 'Хапка използва камерата, за да снимаш ястието за публикацията си.',
  photos: 'Хапка отваря галерията, за да избереш снимки за публикацията си.',
};

/** `dev/` is a second Expo project root that re-exports this function, and it is the development variant. */
export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const isDevelopment = path.resolve(projectRoot) !== __dirname;
  const { name, applicationId, scheme } = VARIANTS[isDevelopment ? 'development' : 'production'];
  const assetDirectory = isDevelopment ? '../assets' : './assets';
  return {
    name,
    slug: 'hapka',
    scheme,
    version,
    platforms: isDevelopment ? ['ios', 'android', 'web'] : ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    experiments: { reactCompiler: true },
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleDevelopmentRegion: 'bg',
        NSLocationDefaultAccuracyReduced: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment },
      },
    },
    android: {
      package: applicationId,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: '#B0361B',
      },
      blockedPermissions: ['android.permission.ACCESS_FINE_LOCATION', 'android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 180,
          backgroundColor: '#FBF3E7',
          dark: { backgroundColor: '#1C1411' },
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: PURPOSE_STRINGS.location,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: PURPOSE_STRINGS.camera,
          photosPermission: PURPOSE_STRINGS.photos,
          microphonePermission: false,
        },
      ],
    ],
  };
}
