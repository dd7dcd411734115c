// Gradle, the Podfile and Xcode read the build settings through this script: all as JSON, or the one that is named.
const {readBuildConfig} = require('./buildConfig');

const [settingName] = process.argv.slice(2);
const buildConfig = readBuildConfig();
console.log(settingName ? buildConfig[settingName] : JSON.stringify(buildConfig));
