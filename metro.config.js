const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const apiUrl = process.env.PLANTROOM_API_URL ?? '';

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines apiUrl, so a cached transform is valid for one value only.
  cacheVersion: `api-url:${apiUrl}`,
  transformer: {
    // Gradle, Xcode and `npm run bundle` all reach this with `dev: false`.
    getTransformOptions(entryFiles, options, getDependenciesOf) {
      if (!options.dev && !/^https:\/\/[^\s/?#]+[^\s?#]*$/.test(apiUrl)) {
        throw new Error(
          `PLANTROOM_API_URL must be an https:// URL in a release bundle, got "${apiUrl}".`,
        );
      }
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependenciesOf,
      );
    },
  },
});
