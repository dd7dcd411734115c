const fs = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

const {version} = require('../package.json');

const ENV_FILE_PATH = path.join(__dirname, '..', '.env');
// A reserved name: without API_URL, the sign-in link's association matches no real site.
const UNCONFIGURED_LINK_HOST = 'cuspid.invalid';

function readEnvironment() {
  const fileVariables = fs.existsSync(ENV_FILE_PATH) ? parseEnv(fs.readFileSync(ENV_FILE_PATH, 'utf8')) : {};
  return {...fileVariables, ...process.env};
}

/** The settings that Metro, Gradle and CocoaPods share, from the environment or else from `.env`. */
function readBuildConfig(environment = readEnvironment()) {
  const apiUrl = (environment.API_URL ?? '').trim().replace(/\/+$/, '');
  const buildNumber = environment.BUILD_NUMBER || '1';
  if (!/^[1-9]\d*$/.test(buildNumber)) {
    throw new Error(`BUILD_NUMBER must be a positive integer, received "${buildNumber}"`);
  }
  return {
    apiUrl,
    appVersion: version,
    buildNumber: Number(buildNumber),
    linkHost: (URL.canParse(apiUrl) && new URL(apiUrl).hostname) || UNCONFIGURED_LINK_HOST,
    appleTeamId: environment.APPLE_TEAM_ID ?? '',
  };
}

function validateReleaseApiUrl(apiUrl) {
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(`A release build needs API_URL, an https:// URL, in .env or the environment; received "${apiUrl}"`);
  }
}

module.exports = {readBuildConfig, validateReleaseApiUrl};
