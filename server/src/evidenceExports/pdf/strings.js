import {getYear} from 'cpd-rules';

function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-AU')} ${count === 1 ? singular : plural}`;
}

function formatCycle({startDate, endDate}) {
  return `${getYear(startDate)}–${getYear(endDate)}`;
}

function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

/** `first` and `last` are `{partNumber, pageNumber}`. */
function formatLocation({first, last}, partCount) {
  if (first.partNumber !== last.partNumber) {
    return `Part ${first.partNumber}, page ${first.pageNumber} to part ${last.partNumber}, page ${last.pageNumber}`;
  }
  const pages =
    first.pageNumber === last.pageNumber ? ` ${first.pageNumber}` : `s ${first.pageNumber}–${last.pageNumber}`;
  return partCount === 1 ? `Page${pages}` : `Part ${first.partNumber}, page${pages}`;
}

/** The text that the server prints in an export. */
export const strings = {
  documentTitle: ({cycle}, {partNumber, partCount}) =>
    `CPD summary and evidence ${formatCycle(cycle)}${partCount > 1 ? `, part ${partNumber} of ${partCount}` : ''}`,
  footer: ({practitioner, cycle}) => joinDetails(practitioner.registrationNo, `CPD evidence ${formatCycle(cycle)}`),
  pageNumber: ({partNumber, partCount, pageNumber}) =>
    joinDetails(partCount > 1 && `Part ${partNumber} of ${partCount}`, `Page ${pageNumber}`),
  unprintableText: scriptName => `[${scriptName ? `${scriptName} text` : 'symbols'}]`,
  activityLabel: activityNumber => `Activity ${activityNumber}`,
  filePosition: ({fileNumber, activityFileCount, pageCount}, pageIndex) =>
    joinDetails(
      `File ${fileNumber} of ${activityFileCount}`,
      pageCount > 1 && `sheet ${pageIndex + 1} of ${pageCount}`,
    ),

  index: {
    title: 'Index of evidence',
    subtitle: ({practitioner, cycle}) =>
      joinDetails(`Cycle ${formatCycle(cycle)}`, practitioner.registrationNo, practitioner.fullName),
    introduction: (fileCount, activityCount) =>
      `${formatCount(fileCount, 'file')} for ${formatCount(activityCount, 'activity', 'activities')}, numbered as in the summary. Activities without evidence are not listed.`,
    omissions: fileCount =>
      `${formatCount(fileCount, 'file')} could not be included, and ${fileCount === 1 ? 'is' : 'are'} marked “Not included” below.`,
    headings: {number: 'No.', name: 'Activity and files', location: 'Where to find it'},
    fileLabel: ({fileNumber, fileName}) => `File ${fileNumber}: ${fileName}`,
    location: formatLocation,
    notIncluded: 'Not included',
    omissionReasons: {
      not_uploaded: 'It could not be uploaded from the practitioner’s phone.',
      not_found: 'It was no longer stored when this export was made.',
      unreadable: 'It could not be converted to pages.',
    },
  },
};
