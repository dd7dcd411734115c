import {isVerifiedAfterEdit} from 'cpd-rules';
import {useRef, useState} from 'react';
import {useConfirm} from '../components';
import {activityFormStrings} from '../strings/activityForm';
import {commonStrings} from '../strings/common';
import {getLogbookErrorMessage} from '../strings/syncProblems';
import {useLogbook} from '../sync';
import {toActivityFields} from './activitySchema';

/**
 * Validates and saves the form at most once: after a success, further submissions are ignored.
 * @param {object} options.fixedFields Saved with the form's values: `id` for an edit, and `courseId`.
 * @returns `submit(onSaved)`, `isSaving` (still true after a success), and the `error` message of a failed save.
 */
export function useActivitySubmit({form, fixedFields, verifiedActivity, pickedFiles}) {
  const {saveActivity, saveActivityAsNew} = useLogbook();
  const confirmAction = useConfirm();
  // A ref, because a second press can arrive before `isSaving` has rendered.
  const isLockedRef = useRef(false);
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState(null);

  function confirmVerificationLoss(fields) {
    if (!verifiedActivity || isVerifiedAfterEdit(verifiedActivity, fields)) {
      return true;
    }
    const {title, message, confirm} = activityFormStrings.unverify;
    return confirmAction({title, message, confirmLabel: confirm, cancelLabel: commonStrings.discard.cancel});
  }

  async function saveFields(fields) {
    const activity = await saveActivity({...fields, ...fixedFields}, pickedFiles.files);
    pickedFiles.clearFiles();
    return activity.syncState === 'deleted_elsewhere' ? saveActivityAsNew(activity.id) : activity;
  }

  /** Resolves to the saved activity, or to null when the user declined or the save failed. */
  async function attemptSave(fields) {
    if (!(await confirmVerificationLoss(fields))) {
      return null;
    }
    setIsSaving(true);
    setError(null);
    return saveFields(fields).catch(saveError => {
      setIsSaving(false);
      setError(getLogbookErrorMessage(saveError));
      return null;
    });
  }

  function submit(onSaved) {
    return form.handleSubmit(async values => {
      if (isLockedRef.current) {
        return;
      }
      isLockedRef.current = true;
      const activity = await attemptSave(toActivityFields(values));
      if (activity) {
        onSaved(activity);
      } else {
        isLockedRef.current = false;
      }
    })();
  }

  return {submit, isSaving, error};
}
