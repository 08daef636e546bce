import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const DATABASE_SIZE_MB = 200;

/** Raises Android's 6 MB limit on AsyncStorage, past which saved layouts and markings cannot be written. */
const withAsyncStorageSize: ConfigPlugin = (config) => {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};

export default withAsyncStorageSize;
