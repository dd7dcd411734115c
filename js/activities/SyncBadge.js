import {Badge} from '../components';
import {activityStrings} from '../strings/activities';
import {hasUploadState} from './syncProblems';

/** Shows the most serious reason why `activity` is not fully on the server, and nothing when it is. */
export function SyncBadge({activity}) {
  const {badges} = activityStrings;
  if (activity.syncState === 'deleted_elsewhere') {
    return <Badge label={badges.deletedElsewhere} icon="cellphone-remove" tone="warning" />;
  }
  if (activity.syncState === 'rejected') {
    return <Badge label={badges.rejected} icon="cloud-alert-outline" tone="error" />;
  }
  if (hasUploadState(activity, 'failed')) {
    return <Badge label={badges.uploadFailed} icon="cloud-alert-outline" tone="error" />;
  }
  if (activity.syncState === 'pending' || hasUploadState(activity, 'pending')) {
    return <Badge label={badges.notBackedUp} icon="cloud-upload-outline" />;
  }
  return null;
}
