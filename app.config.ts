import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.traywise';
const LIGHT_BACKGROUND = '#FAF7F2';
const DARK_BACKGROUND = '#0B0D10';
const BRAND_COLOR = '#7A1F2B';

/** The APIs that React Native, AsyncStorage and the Expo modules declare in their own manifests. */
const REQUIRED_REASON_CODES = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1', '85F4.1'],
};

/** `rootDirectory` is the repository root, relative to the Expo project that is configured. */
export function createConfig(rootDirectory: string): ExpoConfig {
  const assetDirectory = `${rootDirectory}/assets`;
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
      infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_CODES).map(
          ([category, reasonCodes]) => ({
            NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
            NSPrivacyAccessedAPITypeReasons: reasonCodes,
          }),
        ),
      },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      permissions: ['com.android.vending.BILLING', 'ACCESS_NETWORK_STATE', 'VIBRATE'],
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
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
      `${rootDirectory}/plugins/withSingleTopLaunchMode`,
    ],
  };
}

export default createConfig('.');
