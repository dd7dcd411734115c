import uuid from 'react-native-uuid';
import {EXPORT_DIRECTORY} from '../sync/session';

/** Returns a new directory path under the one that each launch and sign-out clears. */
export function createExportDirectoryPath() {
  return `${EXPORT_DIRECTORY}/${uuid.v4()}`;
}
