import {useSnackbar} from '../components';
import {commonStrings} from '../strings/common';
import {useLogbook} from './hooks';

/** Returns a function for a sync that the user asks for. Unlike a background sync, it reports a failure. */
export function useManualSync(failureMessage = commonStrings.syncFailed) {
  const {sync} = useLogbook();
  const showSnackbar = useSnackbar();
  return async function runManualSync() {
    if (!(await sync())) {
      showSnackbar(failureMessage);
    }
  };
}
