import {formatCount, formatNumber} from './format';

const MAX_NAMED_FILE_COUNT = 2;

function listFileNames(files) {
  const names = files.slice(0, MAX_NAMED_FILE_COUNT).map(file => `“${file.fileName}”`);
  const otherCount = files.length - names.length;
  return otherCount > 0 ? `${names.join(', ')} and ${formatNumber(otherCount)} more` : names.join(' and ');
}

export const evidenceExportStrings = {
  title: 'Export with evidence',
  keepOpen: 'Keep Cuspid open until it’s finished. A large export can take a few minutes.',
  steps: {
    backup: 'Back up your logbook',
    summary: 'Create the summary',
    assembly: 'Add and index your evidence',
    download: 'Download to this phone',
  },
  stepStates: {done: 'done', current: 'in progress', upcoming: 'to do'},
  stepLabel: (step, state) => `${step}, ${state}`,

  /** By phase. Each takes `{itemNumber, itemCount}`. */
  progress: {
    syncing: () => 'Checking for changes',
    uploading: ({itemNumber, itemCount}) => `Uploading file ${formatNumber(itemNumber)} of ${formatNumber(itemCount)}`,
    summarising: () => 'Creating your summary',
    queued: () => 'Waiting to start',
    adding: ({itemNumber, itemCount}) => `Adding file ${formatNumber(itemNumber)} of ${formatNumber(itemCount)}`,
    indexing: () => 'Numbering the pages',
    downloading: ({itemNumber, itemCount}) =>
      itemCount === 1 ? 'Downloading your PDF' : `Downloading part ${itemNumber} of ${itemCount}`,
  },

  failures: {
    offline: {
      title: 'This export needs a connection',
      message: 'Your certificates are added online. The summary on its own works offline.',
    },
    server: {
      title: 'Couldn’t finish the export',
      message: 'Your logbook and files are safe. Try again in a moment.',
    },
    phone: {
      title: 'Couldn’t save the export',
      message: 'Your logbook and files are safe. Check your connection and your phone’s free storage, then try again.',
    },
  },
  exportSummary: 'Export summary only',
  exportAgain: 'Export again',

  oversized: {
    title: partNumber => `Part ${partNumber} is over 10 MB`,
    message: ({fileName}) =>
      `One page of “${fileName}” is that large by itself, so Ahpra’s portal may refuse it. Replace it with a smaller scan or a photo.`,
    action: 'Open activity',
  },
  omitted: {
    title: files => `${formatCount(files.length, 'file')} ${files.length === 1 ? 'isn’t' : 'aren’t'} included`,
    message: files => `The index marks ${listFileNames(files)} as not included.`,
    review: 'See why',
    sheetMessage: 'Open an activity to fix its file, then export again.',
    detail: ({activityNumber, activityTitle}, reasonText) =>
      `Activity ${activityNumber}, ${activityTitle}\n${reasonText}`,
    reasons: {
      not_uploaded: 'It couldn’t be uploaded from this phone.',
      not_found: 'It’s no longer stored. Add it again.',
      unreadable: 'It couldn’t be turned into pages. Add a photo or a printed-to-PDF copy.',
    },
  },
};
