import {ApiError} from '../api/ApiError';
import {logOut} from '../api/auth';
import {createApiClient} from '../api/client';
import {getUser} from '../api/me';
import {mergeServerDocument} from './documentRecord';
import {createEmitter} from './emitter';
import {getUserDirectory} from './keys';
import {eraseLocalStore, openLocalStore} from './localStore';
import {startLogbook} from './logbook';
import {createRecordStore} from './recordStore';
import {createSerialQueue} from './serialQueue';
import {createTokenStore} from './tokenStore';

/** Holds the signed-in user's id. It is set only while the keychain holds that user's tokens. */
export const SESSION_KEY = 'session';
export const EXPORT_DIRECTORY = 'cache/exports';
const TEMPORARY_DIRECTORIES = [EXPORT_DIRECTORY, 'cache/picked'];

/** Keeps tokens out of the keychain until it is known whose they are. */
function createMemoryTokenStore(initialTokens) {
  let tokens = initialTokens;
  return createTokenStore({
    getTokens: async () => tokens,
    setTokens: async newTokens => {
      tokens = newTokens;
    },
  });
}

/**
 * Owns who is signed in. Its state is `{status, signOutReason, storeErrorCode, userId, client, logbook}`, where `status`
 * is `loading`, `signed_out`, `signed_in` or `store_error`. Transitions run one at a time.
 */
export function createSession(services, {getNow = Date.now} = {}) {
  const {httpClient, files, storage, crashReporter} = services;
  const tokenStore = createTokenStore(services.keychain);
  const publicClient = createApiClient({httpClient, files, tokenStore: createMemoryTokenStore(null)});
  const initialState = {signOutReason: null, storeErrorCode: null, userId: null, client: publicClient, logbook: null};
  const enqueue = createSerialQueue();
  const emitter = createEmitter();
  let state = {...initialState, status: 'loading'};
  let signOutCount = 0;

  function setState(changes) {
    state = {...initialState, ...changes};
    emitter.emit(state);
  }

  /** Runs every task, also when one fails. */
  async function runCleanup(tasks) {
    const results = await Promise.allSettled(tasks);
    results.filter(({status}) => status === 'rejected').forEach(({reason}) => crashReporter.recordError(reason));
  }

  async function openStore(userId) {
    try {
      return createRecordStore(await openLocalStore(storage, userId), files);
    } catch (error) {
      crashReporter.recordError(error);
      setState({status: 'store_error', storeErrorCode: error.code, userId});
      return null;
    }
  }

  function startSession(store) {
    const onSessionEnd = signOutReason => {
      const keepsData = signOutReason === 'session_expired';
      runCleanup([enqueue(() => state.client === client && endSession({signOutReason, keepsData}))]);
    };
    const client = createApiClient({httpClient, files, tokenStore, onSessionEnd});
    const logbook = startLogbook({store, client, services, getNow});
    runCleanup([crashReporter.setUserId(store.userId)]);
    setState({status: 'signed_in', userId: store.userId, client, logbook});
  }

  /** The store goes first and the session key last, so that the next launch finishes an interrupted sign-out. */
  async function endSession({userId = state.userId, signOutReason = null, keepsData = false}) {
    await state.logbook?.close();
    if (userId && !keepsData) {
      await runCleanup([eraseLocalStore(storage, userId)]);
      await runCleanup([files.remove(getUserDirectory(userId))]);
    }
    await runCleanup([
      tokenStore.clearTokens(),
      services.notifications.cancelAll(),
      crashReporter.setUserId(null),
      ...TEMPORARY_DIRECTORIES.map(path => files.remove(path)),
    ]);
    await runCleanup([storage.removeItem(SESSION_KEY)]);
    setState({status: 'signed_out', signOutReason});
  }

  /** Does not wait for the server, so that signing out works offline; the phone forgets the tokens either way. */
  async function revokeTokens() {
    const [{value: tokens}] = await Promise.allSettled([tokenStore.getTokens()]);
    if (tokens) {
      Promise.allSettled([logOut(publicClient, tokens.refreshToken)]);
    }
  }

  async function restore() {
    runCleanup([files.remove(EXPORT_DIRECTORY)]);
    const userId = await storage.getItem(SESSION_KEY);
    if (!userId) {
      // On iOS the keychain outlives an uninstall.
      runCleanup([tokenStore.clearTokens()]);
      setState({status: 'signed_out'});
      return;
    }
    const store = await openStore(userId);
    if (store?.get('user')) {
      startSession(store);
    } else if (store) {
      await endSession({userId});
    }
  }

  async function activateUser(user, tokens) {
    if (state.logbook && state.userId === user.id) {
      await tokenStore.setTokens(tokens);
      await state.logbook.actions.applyServerUser(user);
      return;
    }
    if (state.userId) {
      await revokeTokens();
      await endSession({keepsData: true});
    }
    await storage.removeItem(SESSION_KEY);
    await tokenStore.setTokens(tokens);
    const store = await openStore(user.id);
    await store?.updateDocument('user', record => mergeServerDocument('user', record, user));
    await storage.setItem(SESSION_KEY, user.id);
    if (store) {
      startSession(store);
    }
  }

  async function signIn(tokens) {
    const signOutCountAtStart = signOutCount;
    const candidateTokenStore = createMemoryTokenStore(tokens);
    const user = await getUser(createApiClient({httpClient, files, tokenStore: candidateTokenStore}));
    if (signOutCount !== signOutCountAtStart) {
      throw new ApiError({code: 'cancelled'});
    }
    await enqueue(async () => activateUser(user, await candidateTokenStore.getTokens()));
  }

  function signOut() {
    signOutCount += 1;
    return enqueue(async () => {
      await revokeTokens();
      await endSession({});
    });
  }

  return {
    getState: () => state,
    subscribe: emitter.subscribe,
    /** Opens the last user's store, without any request. Never rejects. */
    start: () =>
      enqueue(restore).catch(error => {
        crashReporter.recordError(error);
        setState({status: 'store_error', storeErrorCode: 'store_unreadable'});
      }),
    /** Stops syncing and leaves the phone's data as it is. */
    stop: () => enqueue(() => state.logbook?.close()),
    signIn,
    signOut,
    eraseDeletedAccount: () => enqueue(() => endSession({signOutReason: 'account_deleted'})),
  };
}
