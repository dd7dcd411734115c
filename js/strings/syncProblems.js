import {LIMITS} from 'cpd-rules';
import {commonStrings} from './common';
import {formatCount, formatNumber} from './format';

const FIELD_NAMES = {
  title: 'title',
  providerName: 'provider',
  type: 'type',
  category: 'category',
  startDate: 'start date',
  endDate: 'end date',
  hours: 'hours',
  learningOutcome: 'learning outcome',
  notes: 'notes',
};

export const syncProblemStrings = {
  title: 'Not backed up',
  bannerTitle: count => `${formatCount(count, 'item')} couldn’t be backed up`,
  bannerMessage: count => `Nothing is lost, but ${count === 1 ? 'it’s' : 'they’re'} only on this phone for now.`,
  review: 'Review',
  introduction: 'These are only on this phone. Open each one to see why, and to fix or discard it.',
  resolvedTitle: 'All sorted',
  resolvedMessage: 'Nothing in your logbook needs your attention.',
  done: 'Done',
  activityLimit: `Your logbook is at its limit of ${formatNumber(LIMITS.activitiesPerUser)} activities. Delete one you no longer need to make room.`,
  rejected: {
    title: 'This couldn’t be backed up',
    fix: 'Fix it',
    retry: 'Try again',
    discard: 'Discard',
    discardTitle: 'Discard your change?',
    discardConfirm: 'Discard change',
    discardMessage: 'The last version that was backed up takes its place.',
    discarded: 'Change discarded',
  },
  orphaned: {
    title: 'Deleted on another phone',
    message:
      'This phone had changes that weren’t backed up. The activity’s hours don’t count unless you save it as new.',
    saveAsNew: 'Save as new',
    savedAsNew: 'Saved as a new activity',
  },
  documentTitles: {user: 'Your profile', cvProfile: 'Your CV details', reminders: 'Your reminder settings'},
  documentMessage: 'Cuspid couldn’t accept your last change.',
};

/** Explains the `syncError` of an activity that the server rejected. The server's own messages are technical. */
export function getRejectionMessage({code, fields}) {
  if (code === 'activity_limit_reached') {
    return syncProblemStrings.activityLimit;
  }
  const fieldNames = Object.keys(FIELD_NAMES)
    .filter(name => fields?.[name])
    .map(name => FIELD_NAMES[name]);
  if (fieldNames.length === 0) {
    return 'Cuspid couldn’t accept this change. Check the details and save it again.';
  }
  const advice =
    fields.startDate || fields.endDate
      ? 'Dates can’t be in the future, so check your phone’s date too.'
      : 'Check what you entered and save it again.';
  return `Cuspid couldn’t accept the ${fieldNames.join(' or the ')}. ${advice}`;
}

/** Explains a `LogbookError`. */
export function getLogbookErrorMessage({code}) {
  const messagesByCode = {
    activity_limit_reached: syncProblemStrings.activityLimit,
    evidence_limit_reached: `An activity can have up to ${LIMITS.evidenceFilesPerActivity} files. Remove one and try again.`,
    activity_not_found: 'This activity is no longer in your logbook.',
    evidence_not_found: 'This file is no longer in your logbook.',
  };
  return messagesByCode[code] ?? commonStrings.storageFailed;
}
