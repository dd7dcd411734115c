// Serves the preview on PORT and forwards /api to API_URL. With --no-watch it builds once and never reloads the page.
// With --production it builds without React's development checks, for benchmarks.
const path = require('node:path');
const {text} = require('node:stream/consumers');
const webpack = require('webpack');
const WebpackDevServer = require('webpack-dev-server');
const {createWebpackConfig} = require('../webpack.config');
const {createPdfPrinter} = require('./pdfPrinter');

const {PORT, API_URL} = process.env;
const isWatching = !process.argv.includes('--no-watch');
const webpackConfig = createWebpackConfig(process.argv.includes('--production') ? 'production' : 'development');
const pdfPrinter = createPdfPrinter();

function servePackage(name, publicPath) {
  return {directory: path.join(webpackConfig.context, 'node_modules', name), publicPath, watch: false};
}

async function handlePrintRequest(request, response) {
  try {
    response.type('pdf').send(await pdfPrinter.printPdf(await text(request)));
  } catch (error) {
    console.error(`Printing the PDF failed: ${error.message}`);
    response.sendStatus(500);
  }
}

const compiler = webpack({...webpackConfig, watchOptions: isWatching ? {} : {ignored: /./}});
const server = new WebpackDevServer(
  {
    host: '127.0.0.1',
    port: PORT,
    hot: false,
    compress: false,
    setupExitSignals: false,
    client: isWatching && {logging: 'warn', overlay: {runtimeErrors: false}},
    webSocketServer: isWatching && 'ws',
    static: [
      {directory: path.join(__dirname, '../public'), watch: isWatching},
      servePackage('@fontsource/roboto', '/vendor/roboto'),
      servePackage('@react-native-vector-icons/material-design-icons/fonts', '/vendor/icons'),
      servePackage('pdfjs-dist', '/vendor/pdfjs'),
    ],
    proxy: [
      {
        context: ['/api/'],
        target: API_URL,
        pathRewrite: {'^/api': ''},
        logLevel: 'silent',
        // The app sees a stopped API as a network failure, as it does on a phone.
        onError: (error, request) => request.socket.destroy(error),
      },
    ],
    setupMiddlewares: (middlewares, {app}) => {
      app.post('/print-pdf', handlePrintRequest);
      app.get('/dev-page', (request, response) => response.redirect(`${API_URL}/dev`));
      return middlewares;
    },
  },
  compiler,
);

async function stopServer() {
  await Promise.allSettled([server.stop(), pdfPrinter.close()]);
  compiler.close(() => process.exit());
}

if (!isWatching) {
  compiler.hooks.afterDone.tap('ExitOnBuildError', stats => {
    if (stats.hasErrors()) {
      console.error(stats.toString('errors-only'));
      process.exitCode = 1;
      stopServer();
    }
  });
}

process.on('SIGINT', stopServer).on('SIGTERM', stopServer);
server.start();
