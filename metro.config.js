const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const {readBuildConfig, validateReleaseApiUrl} = require('./scripts/buildConfig');

const UNBUNDLED_DIRECTORIES = ['.data', 'build', 'server', 'test-results'];

const defaultConfig = getDefaultConfig(__dirname);
const {apiUrl, appVersion} = readBuildConfig();

// react-native-dotenv inlines these values in Metro's workers, which inherit the environment.
Object.assign(process.env, {API_URL: apiUrl, APP_VERSION: appVersion});

function createDirectoryPattern(name) {
  const directoryPrefix = path.join(__dirname, name, path.sep);
  return new RegExp(`^${directoryPrefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

module.exports = mergeConfig(defaultConfig, {
  // Metro's cache does not see inlined values, so a changed value would otherwise ship stale.
  cacheVersion: `${appVersion} ${apiUrl}`,
  resolver: {
    blockList: [defaultConfig.resolver.blockList, UNBUNDLED_DIRECTORIES.map(createDirectoryPattern)].flat(),
  },
  transformer: {
    getTransformOptions(entryPoints, options, getDependenciesOf) {
      if (!options.dev) {
        validateReleaseApiUrl(apiUrl);
      }
      return defaultConfig.transformer.getTransformOptions(entryPoints, options, getDependenciesOf);
    },
  },
});
