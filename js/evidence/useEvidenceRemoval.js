import {useLogbookAction} from '../activities/useLogbookAction';
import {useConfirm, useSnackbar} from '../components';
import {evidenceStrings} from '../strings/evidence';
import {useLogbook} from '../sync';

/** Returns `requestRemoval(evidence, onRemoved?)`, which asks before it removes the file. */
export function useEvidenceRemoval() {
  const {removeEvidence} = useLogbook();
  const confirmAction = useConfirm();
  const showSnackbar = useSnackbar();
  const runAction = useLogbookAction();
  const {title, message, confirm, done} = evidenceStrings.removal;

  return function requestRemoval({id, fileName}, onRemoved) {
    return runAction(async () => {
      if (await confirmAction({title, message: message(fileName), confirmLabel: confirm, isDestructive: true})) {
        await removeEvidence(id);
        onRemoved?.();
        showSnackbar(done);
      }
    });
  };
}
