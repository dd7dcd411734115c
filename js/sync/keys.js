/** The keys of a user's local store, and the paths of that user's files. docs/sync.md describes the values. */

export const PULL_STATE_KEY = 'pullState';
export const OBSOLETE_PATHS_KEY = 'obsoletePaths';

export const getActivityKey = id => `activity/${id}`;
export const isActivityKey = key => key.startsWith('activity/');
export const getLocalValueKey = name => `local/${name}`;

export const getUserDirectory = userId => `documents/users/${userId}`;
export const getEvidenceDirectory = (userId, evidenceId) => `${getUserDirectory(userId)}/evidence/${evidenceId}`;
