const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const HTTPS_ORIGIN_PATTERN = /^https:\/\/[a-z0-9.-]+(:\d+)?\/?$/i;

const apiUrl = process.env.HALQA_API_URL ?? '';
const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines HALQA_API_URL, and Metro's cache key ignores the environment.
  cacheVersion: `HALQA_API_URL=${apiUrl}`,
  transformer: {
    // Without @babel/runtime's version, each module gets its own copy of newer helpers.
    enableBabelRuntime: '^7.25.0',
    // Runs once per bundle, cached or not, for Gradle, Xcode and the CLI alike.
    getTransformOptions(entryPoints, options, getDependencies) {
      if (!options.dev && !HTTPS_ORIGIN_PATTERN.test(apiUrl)) {
        throw new Error(
          'A release build needs HALQA_API_URL set to an https origin, such as https://api.example.org.',
        );
      }
      return defaultConfig.transformer.getTransformOptions(
        entryPoints,
        options,
        getDependencies,
      );
    },
  },
});
