export function hasUploadState(activity, uploadState) {
  return activity.evidence.some(item => item.uploadState === uploadState);
}

export function hasUnresolvedChange(activity) {
  return ['rejected', 'deleted_elsewhere'].includes(activity.syncState);
}

/** Returns whether part of `activity` stays off the server until the user acts. */
export function hasSyncProblem(activity) {
  return hasUnresolvedChange(activity) || hasUploadState(activity, 'failed');
}

/** Only the server assigns `cycleId`. */
export function hasServerVersion(activity) {
  return activity.cycleId !== undefined;
}
