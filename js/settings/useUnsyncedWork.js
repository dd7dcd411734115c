import {useUnverifiedCodes} from '../scan/useUnverifiedCodes';
import {formatUnsyncedWork} from '../strings/settings';
import {useSyncStatus} from '../sync';

/** Returns a description of everything that only this phone holds, such as "2 changes and 1 file", or null. */
export function useUnsyncedWork() {
  const {pendingChangeCount, rejectedChangeCount, pendingFileCount, failedFileCount} = useSyncStatus();
  const {codes} = useUnverifiedCodes();
  return formatUnsyncedWork({
    changeCount: pendingChangeCount + rejectedChangeCount,
    fileCount: pendingFileCount + failedFileCount,
    codeCount: codes.length,
  });
}
