import {useState} from 'react';
import {useActivity} from '../sync';

/** Like `useActivity`, but keeps the last version once the activity is removed, and then sets `isRemoved`. */
export function useRetainedActivity(activityId) {
  const currentActivity = useActivity(activityId);
  const [lastActivity, setLastActivity] = useState(currentActivity);
  if (currentActivity && currentActivity !== lastActivity) {
    setLastActivity(currentActivity);
  }
  return {activity: currentActivity ?? lastActivity, isRemoved: !currentActivity};
}
