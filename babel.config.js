const path = require('node:path');

const CONFIG_MODULE_PATH = path.join(__dirname, 'js', 'native', 'config.js');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Leaves Paper's unused components out of release bundles.
  env: {production: {plugins: ['react-native-paper/babel']}},
  overrides: [
    {
      test: filename => filename === CONFIG_MODULE_PATH,
      plugins: [['module:react-native-dotenv', {allowlist: ['API_URL', 'APP_VERSION'], quiet: true}]],
    },
  ],
};
