import {useLogbookAction} from '../activities/useLogbookAction';
import {Banner} from '../components';
import {commonStrings} from '../strings/common';
import {evidenceStrings} from '../strings/evidence';
import {useLogbook} from '../sync';
import {hasPermanentError} from './uploadErrors';
import {useEvidenceRemoval} from './useEvidenceRemoval';

export function FailedUploadBanner({evidence}) {
  const {retryEvidence} = useLogbook();
  const runAction = useLogbookAction();
  const requestRemoval = useEvidenceRemoval();
  const retryAction = {label: commonStrings.retry, onPress: () => runAction(() => retryEvidence(evidence.id))};
  const removeAction = {label: evidenceStrings.removal.action, onPress: () => requestRemoval(evidence)};
  return (
    <Banner
      tone="error"
      icon="cloud-alert-outline"
      message={evidenceStrings.fileProblem(evidence.errorCode, evidence)}
      actions={hasPermanentError(evidence) ? [removeAction] : [retryAction, removeAction]}
    />
  );
}
