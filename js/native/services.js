import axios from 'axios';

import {CodeScanner} from './CodeScanner';
import {config, getApiUrl} from './config';
import {createConnectivity} from './connectivity';
import {createCrashReporter} from './crashReporter';
import {DatePicker} from './DatePicker';
import {files} from './files';
import {keychain} from './keychain';
import {links} from './links';
import {location} from './location';
import {createNotifications} from './notifications';
import {createPdfGenerator} from './pdfGenerator';
import {PdfView} from './PdfView';
import {permissions} from './permissions';
import {pickers} from './pickers';
import {share} from './share';
import {createStorage} from './storage';

/** Call once, at module level: the crash and notification handlers must exist before any component mounts. */
export function createNativeServices() {
  return {
    crashReporter: createCrashReporter(),
    config,
    connectivity: createConnectivity(),
    datePicker: {DatePicker},
    files,
    httpClient: axios.create({baseURL: getApiUrl()}),
    keychain,
    links,
    location,
    notifications: createNotifications(),
    pdfGenerator: createPdfGenerator(),
    pdfViewer: {PdfView},
    permissions,
    pickers,
    scanner: {CodeScanner},
    share,
    storage: createStorage(),
  };
}
