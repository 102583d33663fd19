const { withGradleProperties } = require("expo/config-plugins");

/** Android's default is 6 MB, and an admin's cache at a facility of 1,200 children can pass that. */
const PROPERTY = { type: "property", key: "AsyncStorage_db_size_in_MB", value: "64" };

/** An Expo config plugin that raises the size limit of AsyncStorage's database on Android. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY],
  }));
};
