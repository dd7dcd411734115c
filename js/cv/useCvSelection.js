import {useMemo} from 'react';
import {useActivities, useCvProfile, useLocalValue, useLogbook} from '../sync';
import {isAwaitingUpload, isEligibleForCv} from './cvActivities';

/**
 * Returns the activities that can be on the CV, those that are, and `saveSelection(activities)`.
 * The server omits a selected id from its answers until that activity's evidence is uploaded, so this phone keeps such
 * ids itself. Otherwise they would look unselected, and the next save would drop them.
 */
export function useCvSelection() {
  const activities = useActivities();
  const {includedActivityIds} = useCvProfile();
  const {updateCvProfile} = useLogbook();
  const [idsAwaitingUpload, setIdsAwaitingUpload] = useLocalValue('cvActivityIdsAwaitingUpload', []);

  const eligibleActivities = useMemo(() => activities.filter(isEligibleForCv), [activities]);
  const selectedActivities = useMemo(() => {
    const [includedIds, awaitingIds] = [new Set(includedActivityIds), new Set(idsAwaitingUpload)];
    return eligibleActivities.filter(
      activity => includedIds.has(activity.id) || (awaitingIds.has(activity.id) && isAwaitingUpload(activity)),
    );
  }, [eligibleActivities, includedActivityIds, idsAwaitingUpload]);

  async function saveSelection(newActivities) {
    await updateCvProfile({includedActivityIds: newActivities.map(({id}) => id)});
    await setIdsAwaitingUpload(newActivities.filter(isAwaitingUpload).map(({id}) => id));
  }

  return {eligibleActivities, selectedActivities, saveSelection};
}
