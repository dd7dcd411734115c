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

export function hasPermanentError(evidence) {
  return PERMANENT_ERROR_CODES.includes(evidence.errorCode);
}
