const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
// Chromium reads only the last --disable-features switch, so this list repeats the entries of Playwright's that apply.
const DISABLED_FEATURES = [
  // Playwright's automation needs these off.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
  // These use the network in the background.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These start renderer processes in every new browser context, for pages that a headless browser never shows.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

function findChromium() {
  const pathCandidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  );
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : pathCandidates;
  const executablePath = candidates.find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium was not found. Put `chromium` on PATH or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** Returns Playwright's launch options for the system's Chromium, with its background networking off. */
function getChromiumLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
    ],
  };
}

module.exports = {getChromiumLaunchOptions};
