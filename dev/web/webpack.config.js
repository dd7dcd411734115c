const path = require('node:path');
const webpack = require('webpack');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** @param {'development' | 'production'} mode */
const createWebpackConfig = mode => ({
  mode,
  context: PROJECT_DIRECTORY,
  entry: {app: './dev/web/index.js', controls: './dev/web/controls/index.js'},
  output: {path: path.join(PROJECT_DIRECTORY, 'build/preview'), publicPath: '/'},
  devtool: mode === 'development' && 'cheap-module-source-map',
  cache: {
    type: 'filesystem',
    cacheDirectory: path.join(PROJECT_DIRECTORY, 'build/cache/webpack'),
    buildDependencies: {config: [__filename]},
    idleTimeoutForInitialStore: 0,
  },
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    // Libraries ship their browser implementations as .web.js files.
    extensions: ['.web.js', '.js', '.json'],
  },
  module: {
    // The stack navigator imports InteractionManager, which react-native-web does not export.
    parser: {javascript: {exportsPresence: false}},
    rules: [
      // React Native libraries mix `import` with `require` and omit file extensions, as Metro allows.
      {test: /\.js$/, type: 'javascript/auto', resolve: {fullySpecified: false}},
      {
        test: /\.js$/,
        exclude: /node_modules[\\/](?!react-native-circular-progress)/,
        loader: 'babel-loader',
        options: {
          configFile: false,
          envName: mode,
          presets: [['module:@react-native/babel-preset', {disableImportExportTransform: true}]],
        },
      },
      {test: /\.(png|jpg|ttf)$/, type: 'asset/resource'},
    ],
  },
  plugins: [new webpack.DefinePlugin({__DEV__: mode === 'development'})],
  // These libraries load optional peer dependencies inside try/catch.
  ignoreWarnings: [{module: /react-native-(paper|gesture-handler|screens)|vector-icons/, message: /Can't resolve/}],
  // Size budgets are for sites that load over a network.
  performance: false,
  stats: 'errors-warnings',
  infrastructureLogging: {level: 'warn'},
});

module.exports = {createWebpackConfig};
