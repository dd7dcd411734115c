import {LIMITS} from 'cpd-rules';
import {getEvidenceMimeType} from './fileTypes';

function getRefusalCode({mimeType, sizeBytes}, fileCount) {
  if (sizeBytes > LIMITS.evidenceFileBytes) {
    return 'file_too_large';
  }
  if (!mimeType) {
    return 'unsupported_file_type';
  }
  if (sizeBytes === 0) {
    return 'file_empty';
  }
  return fileCount >= LIMITS.evidenceFilesPerActivity ? 'evidence_limit_reached' : null;
}

/** Splits `pickedFiles` into `acceptedFiles` and `refusals` (`{file, code}`) for an activity with `fileCount` files. */
export function checkPickedFiles(pickedFiles, fileCount) {
  const acceptedFiles = [];
  const refusals = [];
  for (const pickedFile of pickedFiles) {
    const file = {...pickedFile, mimeType: getEvidenceMimeType(pickedFile)};
    const code = getRefusalCode(file, fileCount + acceptedFiles.length);
    if (code) {
      refusals.push({file, code});
    } else {
      acceptedFiles.push(file);
    }
  }
  return {acceptedFiles, refusals};
}
