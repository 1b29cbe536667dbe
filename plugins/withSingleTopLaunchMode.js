const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * With Expo's default `singleTask`, returning from a bank app through the launcher icon destroys
 * the Play payment sheet above the main activity. `singleTop` keeps it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withSingleTopLaunchMode = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    mainActivity.$['android:launchMode'] = 'singleTop';
    return manifestConfig;
  });

module.exports = withSingleTopLaunchMode;
