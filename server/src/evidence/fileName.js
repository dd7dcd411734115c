import path from 'node:path';

const MAX_FILE_NAME_LENGTH = 200;
const EXTENSIONS = {
  'application/pdf': ['.pdf'],
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
  'image/heic': ['.heic', '.heif'],
};
const ALL_EXTENSIONS = Object.values(EXTENSIONS).flat();

/**
 * Returns `name` as a file name that is safe to show and to save: no leading dot or path separator, no control or bidirectional
 * formatting characters, and an extension that matches `mimeType`, by which other apps will open the file.
 */
export function normalizeFileName(name, mimeType) {
  const baseName = name
    .toWellFormed()
    .normalize()
    .replace(/[\p{Control}\p{Bidi_Control}]/gu, '')
    .replace(/^[./\\\s]+/, '')
    .replace(/[/\\]/g, '-')
    .trim();
  const extension = path.extname(baseName);
  const stem = ALL_EXTENSIONS.includes(extension.toLowerCase()) ? path.basename(baseName, extension) : baseName;
  const finalExtension = EXTENSIONS[mimeType].includes(extension.toLowerCase()) ? extension : EXTENSIONS[mimeType][0];
  const shortStem = [...stem].slice(0, MAX_FILE_NAME_LENGTH - finalExtension.length).join('');
  return `${shortStem || 'Evidence'}${finalExtension}`;
}
