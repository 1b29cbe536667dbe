import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.traywise';
const LIGHT_BACKGROUND = '#FAF7F2';
const DARK_BACKGROUND = '#0B0D10';
const BRAND_COLOR = '#7A1F2B';

/** `assetDirectory` is relative to the Expo project that uses the configuration. */
export function createConfig(assetDirectory: string): ExpoConfig {
  return {
    name: 'Traywise',
    slug: 'traywise',
    scheme: 'traywise',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    updates: { enabled: false },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash.png`,
          imageWidth: 160,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { backgroundColor: DARK_BACKGROUND },
        },
      ],
      `${assetDirectory}/../plugins/withSingleTopLaunchMode`,
    ],
  };
}

export default createConfig('./assets');
