import packageJson from '../../../package.json';
import {consumeDeviceState, getDeviceState, updateDeviceState} from '../deviceState';
import {CodeScanner} from './CodeScanner';
import {crashReporter} from './crashReporter';
import {DatePicker} from './DatePicker';
import {files} from './files';
import {createLinks} from './links';
import {connectivity, createHttpClient} from './network';
import {createNotifications} from './notifications';
import {pdfGenerator} from './pdfGenerator';
import {PdfView} from './PdfView';
import {permissions} from './permissions';
import {pickers} from './pickers';
import {share} from './share';
import {storage} from './storage';

export function createStandIns() {
  return {
    config: {appVersion: packageJson.version},
    connectivity,
    crashReporter,
    datePicker: {DatePicker},
    files,
    httpClient: createHttpClient(),
    keychain: {
      getTokens: async () => getDeviceState().tokens,
      setTokens: async tokens => updateDeviceState({tokens}),
      clearTokens: async () => updateDeviceState({tokens: null}),
    },
    links: createLinks(consumeDeviceState('initialUrl')),
    location: {getPosition: async () => getDeviceState().position},
    notifications: createNotifications(consumeDeviceState('initialNotificationData')),
    pdfGenerator,
    pdfViewer: {PdfView},
    permissions,
    pickers,
    scanner: {CodeScanner},
    share,
    storage,
  };
}
