import {LIMITS} from 'cpd-rules';
import {formatNumber} from './format';

const MEGABYTE = 1024 * 1024;

/** Rounds up, so that a file just over the limit is not reported as the limit itself. */
function formatMegabytes(byteCount) {
  return `${formatNumber(Math.ceil((byteCount * 10) / MEGABYTE) / 10)} MB`;
}

const FILE_TYPES = 'PDF, JPEG, PNG or HEIC';
const MAX_FILE_SIZE = formatMegabytes(LIMITS.evidenceFileBytes);
const MAX_FILE_COUNT = LIMITS.evidenceFilesPerActivity;
const MAX_TOTAL_SIZE = `${LIMITS.evidenceBytesPerUser / MEGABYTE / 1024} GB`;

/** By the code of a refusal on this phone or the `errorCode` of a failed upload. Each follows the file's name. */
const FILE_PROBLEMS = {
  file_too_large: ({sizeBytes}) => `is ${formatMegabytes(sizeBytes)}. The limit is ${MAX_FILE_SIZE} for each file.`,
  file_empty: () => 'is empty. Download or save it again, then add it.',
  unsupported_file_type: () => `isn’t a ${FILE_TYPES} file. Save it as one of those, or take a photo of it.`,
  evidence_limit_reached: () => `doesn’t fit: an activity can have up to ${MAX_FILE_COUNT} files.`,
  pdf_damaged: () => 'is damaged or incomplete. Download it again and add the new copy.',
  pdf_password_protected: () => 'needs a password to open. Add a copy without a password, or a photo of it.',
  image_damaged: () => 'is damaged and can’t be read. Take or save the picture again.',
  image_too_large: () => 'has too many pixels. Add a smaller copy, or a screenshot of it.',
  storage_quota_exceeded: () =>
    `would take your evidence past its ${MAX_TOTAL_SIZE} limit. Remove files you no longer need, then retry.`,
  file_missing: () => 'is no longer on this phone. Remove it and add it again.',
  upload_failed: () => 'couldn’t be uploaded. It’s still on this phone.',
};

export const evidenceStrings = {
  title: 'Evidence',
  count: fileCount => `${fileCount} of ${MAX_FILE_COUNT}`,
  add: 'Add evidence',
  addHint: 'A certificate, completion letter or program',
  limits: `${FILE_TYPES}, up to ${MAX_FILE_SIZE} each.`,
  limitReached: `An activity can have up to ${MAX_FILE_COUNT} files. Remove one to add another.`,
  sources: {camera: 'Take a photo', photos: 'Choose from photos', files: 'Choose a file'},
  uploadStates: {pending: 'Pending', uploaded: 'Uploaded', failed: 'Failed'},
  uploadProgress: fileName => `Uploading ${fileName}`,
  percentage: fraction => `${Math.floor(fraction * 100)}%`,
  unsaved: 'New',
  tileLabel: (fileName, stateLabel) => `${fileName}, ${stateLabel}`,
  fileProblem: (code, file) => `“${file.fileName}” ${(FILE_PROBLEMS[code] ?? FILE_PROBLEMS.upload_failed)(file)}`,
  pickFailed: 'That couldn’t be added. If it’s stored online, download it first, and check your phone has free space.',
  /** By the camera's permission status. */
  cameraProblems: {
    denied: 'Cuspid needs the camera to photograph a certificate. Try again to allow it, or choose a photo or file.',
    blocked: 'Camera access is off. Turn it on in Settings, or choose a photo or file.',
    unavailable: 'This phone’s camera isn’t available. Choose a photo or file instead.',
  },
  removal: {
    action: 'Remove',
    label: fileName => `Remove ${fileName}`,
    title: 'Remove this file?',
    confirm: 'Remove file',
    message: fileName => `“${fileName}” will be deleted from this activity. This can’t be undone.`,
    done: 'File removed',
  },
  defaultFileName: 'Evidence',
  viewer: {
    share: 'Share file',
    shareOffline: 'Connect to the internet to share this file.',
    shareFailed: 'This file couldn’t be shared. Check your phone has free space and try again.',
    zoomHint: 'Pinch or double tap to zoom',
    file: (fileNumber, fileCount) => `File ${fileNumber} of ${fileCount}`,
    previous: 'Previous file',
    next: 'Next file',
    offlineTitle: 'Connect to open this file',
    offlineMessage: 'It isn’t on this phone yet. Once you’ve opened it, it works offline too.',
    failedTitle: 'This file didn’t open',
    refusedTitle: 'This file can’t be used',
    unreadableTitle: 'This file can’t be shown',
    unreadableMessage: 'It may be damaged. You can share it to open it in another app.',
    awaitingPreviewMessage: 'This phone can’t show HEIC photos by itself. It will appear here once it has uploaded.',
    missingTitle: 'This file is gone',
    missingMessage: 'It may have been removed on another phone.',
  },
};
