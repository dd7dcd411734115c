import {createFakeConnectivity} from './connectivity.js';
import {createFakeCrashReporter} from './crashReporter.js';
import {createFakeDatePicker} from './datePicker.js';
import {createFakeFiles} from './files.js';
import {createFakeKeychain} from './keychain.js';
import {createFakeLinks} from './links.js';
import {createFakeLocation} from './location.js';
import {createFakeNotifications} from './notifications.js';
import {createFakePdfGenerator} from './pdfGenerator.js';
import {createFakePdfViewer} from './pdfViewer.js';
import {createFakePermissions} from './permissions.js';
import {createFakePickers} from './pickers.js';
import {createFakeScanner} from './scanner.js';
import {createFakeShare} from './share.js';
import {createFakeStorage} from './storage.js';

export {
  createFakeConnectivity,
  createFakeCrashReporter,
  createFakeFiles,
  createFakeKeychain,
  createFakeLinks,
  createFakeLocation,
  createFakeNotifications,
  createFakePermissions,
  createFakeStorage,
};

/**
 * Every service that `<App>` takes except `httpClient`. In each fake, the controls for tests follow the service's own
 * functions. Components come from this module, so plain Node imports the single fakes instead.
 */
export function createFakeServices(overrides = {}) {
  const files = overrides.files ?? createFakeFiles();
  return {
    config: {appVersion: '1.0.0'},
    connectivity: createFakeConnectivity(),
    crashReporter: createFakeCrashReporter(),
    datePicker: createFakeDatePicker(),
    files,
    keychain: createFakeKeychain(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    notifications: createFakeNotifications(),
    pdfGenerator: createFakePdfGenerator(files),
    pdfViewer: createFakePdfViewer(),
    permissions: createFakePermissions(),
    pickers: createFakePickers(files),
    scanner: createFakeScanner(),
    share: createFakeShare(files),
    storage: createFakeStorage(),
    ...overrides,
  };
}
