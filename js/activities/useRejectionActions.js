import {useConfirm, useSnackbar} from '../components';
import {syncProblemStrings} from '../strings/syncProblems';
import {useLogbook} from '../sync';
import {useLogbookAction} from './useLogbookAction';

/** Returns the banner actions that resend or discard the rejected change `id`: an activity's id or a document's key. */
export function useRejectionActions(id) {
  const {discardRejectedChange, retryRejectedChanges} = useLogbook();
  const confirmAction = useConfirm();
  const showSnackbar = useSnackbar();
  const runAction = useLogbookAction();
  const {retry, discard, discardTitle, discardMessage, discardConfirm, discarded} = syncProblemStrings.rejected;

  async function discardChange() {
    const dialog = {title: discardTitle, message: discardMessage, confirmLabel: discardConfirm, isDestructive: true};
    if (await confirmAction(dialog)) {
      await discardRejectedChange(id);
      showSnackbar(discarded);
    }
  }

  return {
    retryAction: {label: retry, onPress: () => runAction(retryRejectedChanges)},
    discardAction: {label: discard, onPress: () => runAction(discardChange)},
  };
}
