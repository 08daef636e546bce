import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Keeps Android from recreating the activity, and so closing the reader, when a Bluetooth pedal connects or
 * sleeps. Android reports that as a `navigation` configuration change.
 */
const withPedalConfigChanges: ConfigPlugin = (config) => {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const handledChanges = new Set(attributes['android:configChanges']?.split('|')).add('navigation');
    attributes['android:configChanges'] = [...handledChanges].join('|');
    return manifestConfig;
  });
};

export default withPedalConfigChanges;
