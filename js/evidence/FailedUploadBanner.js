import {useLogbookAction} from '../activities/useLogbookAction';
import {Banner} from '../components';
import {commonStrings} from '../strings/common';
import {evidenceStrings} from '../strings/evidence';
import {useLogbook} from '../sync';
import {useEvidenceRemoval} from './useEvidenceRemoval';

/** Faults of the file itself, which sending it again cannot fix. */
const PERMANENT_ERROR_CODES = [
  'file_missing',
  'file_too_large',
  'image_damaged',
  'image_too_large',
  'pdf_damaged',
  'pdf_password_protected',
  'unsupported_file_type',
];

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
      actions={PERMANENT_ERROR_CODES.includes(evidence.errorCode) ? [removeAction] : [retryAction, removeAction]}
    />
  );
}
