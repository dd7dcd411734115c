import {EVIDENCE_MIME_TYPES} from 'cpd-rules';
import {evidenceStrings} from '../strings/evidence';

export const PDF_MIME_TYPE = 'application/pdf';
export const HEIC_MIME_TYPE = 'image/heic';

/** The first extension of each type is its usual one. */
const EXTENSIONS_BY_MIME_TYPE = {
  [PDF_MIME_TYPE]: ['pdf'],
  'image/jpeg': ['jpg', 'jpeg'],
  'image/png': ['png'],
  [HEIC_MIME_TYPE]: ['heic', 'heif'],
};
// At four bytes a character, the name and its extension stay within a file system's 255 bytes.
const MAX_BASE_NAME_LENGTH = 60;

function getExtension(fileName) {
  return /\.([^.]+)$/.exec(fileName)?.[1].toLowerCase();
}

function findMimeType(extension) {
  return EVIDENCE_MIME_TYPES.find(mimeType => EXTENSIONS_BY_MIME_TYPE[mimeType].includes(extension));
}

/**
 * Returns the accepted type of a picked file, or undefined. Providers report types such as `image/jpg` and
 * `application/octet-stream`, so the name is consulted too. The server checks the bytes.
 */
export function getEvidenceMimeType({fileName, mimeType}) {
  return findMimeType(mimeType.split('/')[1]) ?? findMimeType(getExtension(fileName));
}

/** Returns the file's own name as one path segment that any app accepts, with the extension of its real type. */
export function getSharedFileName({fileName, mimeType}) {
  const baseName = findMimeType(getExtension(fileName)) ? fileName.replace(/\.[^.]+$/, '') : fileName;
  const safeName = baseName
    .replace(/[\p{C}/\\:*?"<>|%#]/gu, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const shortName = [...safeName]
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/[. ]+$/, '');
  return `${shortName || evidenceStrings.defaultFileName}.${EXTENSIONS_BY_MIME_TYPE[mimeType][0]}`;
}
