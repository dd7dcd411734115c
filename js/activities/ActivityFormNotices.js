import {useState} from 'react';
import {Banner, useAnnouncement} from '../components';
import {activityFormStrings} from '../strings/activityForm';
import {getRejectionMessage, syncProblemStrings} from '../strings/syncProblems';
import {toFormValues} from './activitySchema';
import {useEarlierCycleLookup} from './useEarlierCycleLookup';

/** Confirms the activity that "Save and add another" saved. */
export function SavedNotice({activity}) {
  const earlierCycle = useEarlierCycleLookup()(activity.endDate);
  const title = activityFormStrings.savedTitle(activity.title);
  const message = earlierCycle
    ? activityFormStrings.savedToEarlierCycle(earlierCycle)
    : activityFormStrings.keptForNext;
  useAnnouncement(`${title}. ${message}`);
  return <Banner tone="success" title={title} message={message} />;
}

/** Explains what limits or prompted the edit of `activity`. */
export function EditNotices({activity}) {
  return (
    <>
      {activity.syncState === 'rejected' && (
        <Banner
          tone="error"
          title={syncProblemStrings.rejected.title}
          message={getRejectionMessage(activity.syncError)}
        />
      )}
      {activity.verified && (
        <Banner tone="verified" icon="check-decagram" message={activityFormStrings.verifiedNotice} />
      )}
    </>
  );
}

/** Tells of a change or deletion that a sync brought while the form was open. `isHidden` covers this phone's own. */
export function ConflictNotice({activity, isDeleted, isHidden}) {
  const serializedValues = JSON.stringify(toFormValues(activity));
  const [acknowledgedValues, setAcknowledgedValues] = useState(serializedValues);
  const isVisible = !isHidden && (isDeleted || serializedValues !== acknowledgedValues);
  const message = isDeleted ? activityFormStrings.deletedElsewhere : activityFormStrings.changedElsewhere;
  useAnnouncement(isVisible ? message : null);
  if (!isVisible) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={message}
      onDismiss={isDeleted ? undefined : () => setAcknowledgedValues(serializedValues)}
    />
  );
}
