const fs = require('node:fs');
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
  // Metro's cache sees neither inlined values nor Babel's configuration, so a change would otherwise ship stale.
  cacheVersion: [appVersion, apiUrl, fs.readFileSync(path.join(__dirname, 'babel.config.js'), 'utf8')].join(' '),
  resolver: {
    blockList: [defaultConfig.resolver.blockList, UNBUNDLED_DIRECTORIES.map(createDirectoryPattern)].flat(),
    // @hookform/resolvers loads react-hook-form with `require`, which would bundle its CommonJS build as a second copy.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        moduleName === 'react-hook-form' ? {...context, isESMImport: true} : context,
        moduleName,
        platform,
      ),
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
