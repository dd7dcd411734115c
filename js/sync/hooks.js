import {useQuery} from '@tanstack/react-query';
import {useCallback, useContext, useMemo, useState} from 'react';
import {getActivityKey, getLocalValueKey} from './keys';
import {getLocalQueryOptions} from './localQueries';
import {getUploadProgressTopic} from './logbookView';
import {SessionContext} from './SessionProvider';

export function useSession() {
  const {status, userId, signOutReason, session} = useContext(SessionContext);
  const {signIn, signOut, eraseDeletedAccount} = session;
  return useMemo(
    () => ({status, userId, signOutReason, signIn, signOut, eraseDeletedAccount}),
    [status, userId, signOutReason, signIn, signOut, eraseDeletedAccount],
  );
}

/** While signed out, the client can call only public routes. */
export function useApiClient() {
  return useContext(SessionContext).client;
}

// The hooks below need a signed-in user. They are synchronous and never wait for the network.

function useTopic(topic) {
  const {logbook} = useContext(SessionContext);
  return useQuery(getLocalQueryOptions(logbook, topic)).data.value;
}

/** Renders again only when the result of `selectFlag` changes. */
function useSyncFlag(selectFlag) {
  const {logbook} = useContext(SessionContext);
  return useQuery({...getLocalQueryOptions(logbook, 'syncStatus'), select: ({value}) => selectFlag(value)}).data;
}

/** Returns the actions of logbookActions.js. */
export function useLogbook() {
  return useContext(SessionContext).logbook.actions;
}

export function useUser() {
  return useTopic('user');
}

/** Returns the activities of every cycle, newest first. */
export function useActivities() {
  return useTopic('activities');
}

/** Returns the activities that another phone deleted while this one held an unsynced edit or file. */
export function useOrphanedActivities() {
  return useTopic('orphanedActivities');
}

export function useActivity(id) {
  return useTopic(getActivityKey(id));
}

/** Returns a fraction while the file is being sent, and null otherwise. */
export function useUploadProgress(evidenceId) {
  return useTopic(getUploadProgressTopic(evidenceId)) ?? null;
}

/** Changes several times in every sync pass, so a screen uses one of the flags below instead. */
export function useSyncStatus() {
  return useTopic('syncStatus');
}

export function useIsOnline() {
  return useSyncFlag(({isOnline}) => isOnline);
}

/** Whether this phone has completed a pull. Until then, it may hold only part of the logbook. */
export function useHasPulled() {
  return useSyncFlag(({hasPulled}) => hasPulled);
}

export function useIsFirstPullRunning() {
  return useSyncFlag(({hasPulled, isSyncing}) => isSyncing && !hasPulled);
}

export function useCvProfile() {
  return useTopic('cvProfile');
}

export function useReminders() {
  return useTopic('reminders');
}

/**
 * Like `useState` for a small JSON value that stays on this phone until sign-out. `setValue` resolves once the value
 * is on disk; setting null restores the default.
 */
export function useLocalValue(name, defaultValue) {
  const [initialValue] = useState(defaultValue);
  const {setLocalValue} = useLogbook();
  const value = useTopic(getLocalValueKey(name)) ?? initialValue;
  const setValue = useCallback(
    update => setLocalValue(name, current => (typeof update === 'function' ? update(current ?? initialValue) : update)),
    [setLocalValue, name, initialValue],
  );
  return [value, setValue];
}
