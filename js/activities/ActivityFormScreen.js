import {useEffect, useState} from 'react';
import {useHideSnackbar} from '../components';
import {ActivityForm} from './ActivityForm';
import {MissingActivityScreen} from './MissingActivityScreen';
import {useRetainedActivity} from './useRetainedActivity';

function ActivityEditor({activityId}) {
  const {activity, isRemoved} = useRetainedActivity(activityId);
  if (!activity) {
    return <MissingActivityScreen />;
  }
  // A removed activity's files are gone, and its signed fields no longer apply.
  return isRemoved ? (
    <ActivityForm activity={{...activity, verified: false, evidence: []}} isDeleted />
  ) : (
    <ActivityForm activity={activity} isDeleted={activity.syncState === 'deleted_elsewhere'} />
  );
}

/** "Save and add another" mounts a new form, which starts from the previous activity's date and provider. */
function ActivityCreator({initialValues}) {
  const [previousActivity, setPreviousActivity] = useState(null);
  const keptValues = previousActivity && {
    providerName: previousActivity.providerName,
    endDate: previousActivity.endDate,
  };
  return (
    <ActivityForm
      key={previousActivity?.id}
      initialValues={keptValues ?? initialValues}
      previousActivity={previousActivity}
      onAddAnother={setPreviousActivity}
    />
  );
}

/** Edits the activity `activityId`, or adds one that starts from `initialValues` (any activity fields, or `courseId`). */
export function ActivityFormScreen({route: {params: {activityId, initialValues = {}} = {}}}) {
  const hideSnackbar = useHideSnackbar();
  // The previous form's "Activity saved" must not show over this one.
  useEffect(hideSnackbar, [hideSnackbar]);
  return activityId ? <ActivityEditor activityId={activityId} /> : <ActivityCreator initialValues={initialValues} />;
}
