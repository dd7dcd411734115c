import {useRef} from 'react';
import {useSnackbar} from '../components';
import {getLogbookErrorMessage} from '../strings/syncProblems';

/** Returns `runAction(action)`, which ignores a call while another is running and shows a failure in a snackbar. */
export function useLogbookAction() {
  const showSnackbar = useSnackbar();
  const isRunningRef = useRef(false);

  return async function runAction(action) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await action();
    } catch (error) {
      showSnackbar(getLogbookErrorMessage(error));
    } finally {
      isRunningRef.current = false;
    }
  };
}
