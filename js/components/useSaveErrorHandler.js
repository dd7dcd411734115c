import {useCallback} from 'react';
import {commonStrings} from '../strings/common';
import {useSnackbar} from './SnackbarProvider';

/** Returns a rejection handler for a write to the local store, which tells the user that the phone could not save. */
export function useSaveErrorHandler() {
  const showSnackbar = useSnackbar();
  return useCallback(
    error => {
      // The store closes at sign-out, which is not a storage failure.
      if (error.code !== 'store_closed') {
        showSnackbar(commonStrings.storageFailed);
      }
    },
    [showSnackbar],
  );
}
