import {useMemo} from 'react';
import {useActivities, useCvProfile, useOrphanedActivities, useReminders, useUser} from '../sync';
import {hasSyncProblem} from './syncProblems';

/** Returns the `activities` and the `documentKeys` (profile, CV, reminders) that cannot sync until the user acts. */
export function useSyncProblems() {
  const allActivities = useActivities();
  const orphanedActivities = useOrphanedActivities();
  const documents = {user: useUser(), cvProfile: useCvProfile(), reminders: useReminders()};
  const activities = useMemo(
    () => [...orphanedActivities, ...allActivities.filter(hasSyncProblem)],
    [allActivities, orphanedActivities],
  );
  const documentKeys = Object.keys(documents).filter(key => documents[key].syncError);
  return {activities, documentKeys, problemCount: activities.length + documentKeys.length};
}
