import {useQueryClient} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {ApiError} from '../api/ApiError';
import {previewScan, saveScan} from '../api/scans';
import {queryKeys} from '../courses/queries';
import {useApiClient, useLogbook} from '../sync';
import {parseQrPayload} from './qrPayload';
import {useUnverifiedCodes} from './useUnverifiedCodes';

const FLUSH_TIMEOUT_MS = 10_000;
const REPEAT_DELAY_MS = 2000;
const REFUSAL_CODES = ['not_recognised', 'validation_failed', 'body_too_large'];

/**
 * The steps from reading a code to saving it. `state.step` is scanning, verifying, confirming (with `preview` and
 * `isSaving`), saved (`activity`, `isOnPhone`), already_logged (`activityId`), not_recognised or unverified
 * (`errorCode`, `isKept`). A code stays on the phone from the moment it is read until the server accepts or refuses it.
 */
export function useScanFlow() {
  const client = useApiClient();
  const logbook = useLogbook();
  const queryClient = useQueryClient();
  const {codes, keepCode, removeCode} = useUnverifiedCodes();
  const [state, setState] = useState({step: 'scanning'});
  // Refs, because the next camera frame can arrive before the next render.
  const currentScan = useRef(null);
  const previousScan = useRef(null);

  /** The server must know of a deleted activity or a manual entry for this course before it judges the code. */
  async function flushOutbox() {
    const hasPendingChanges = () => logbook.getSyncStatus().pendingChangeCount > 0;
    if (hasPendingChanges() && !(await logbook.sync({timeoutMs: FLUSH_TIMEOUT_MS})) && hasPendingChanges()) {
      // A pass that is still running has stalled. One that ended while online was answered with an error.
      const {isOnline, isSyncing} = logbook.getSyncStatus();
      const code = isOnline && !isSyncing ? 'service_unavailable' : 'network_error';
      throw new ApiError({code, message: 'The outbox could not be flushed before the scan'});
    }
  }

  async function handleResult({status, ...result}, text) {
    if (status === 'valid') {
      return {step: 'confirming', preview: result, isSaving: false};
    }
    await removeCode(text);
    // A pull brings an entry that another phone logged, or one that could not be stored below.
    logbook.sync();
    if (status === 'already_logged') {
      return {step: 'already_logged', activityId: result.activityId};
    }
    queryClient.invalidateQueries({queryKey: queryKeys.bookings});
    const isOnPhone = await logbook.applyServerActivity(result).then(
      () => true,
      () => false,
    );
    return {step: 'saved', activity: result, isOnPhone};
  }

  async function handleError(error, text) {
    if (REFUSAL_CODES.includes(error.code)) {
      await removeCode(text);
      return {step: 'not_recognised'};
    }
    return {step: 'unverified', errorCode: error.code, isKept: await keepCode(text)};
  }

  async function submitCode(sendRequest) {
    const {text, payload} = currentScan.current;
    try {
      await flushOutbox();
      setState(await handleResult(await sendRequest(payload), text));
    } catch (error) {
      setState(await handleError(error, text));
    }
  }

  function verifyCode() {
    setState({step: 'verifying'});
    return submitCode(payload => previewScan(client, payload));
  }

  function handleCode(text) {
    const isStillInView = previousScan.current?.text === text && Date.now() < previousScan.current.ignoreUntil;
    if (currentScan.current || isStillInView) {
      return;
    }
    const payload = parseQrPayload(text);
    currentScan.current = {text, payload, wasKept: codes.some(code => code.text === text)};
    if (payload) {
      keepCode(text);
      verifyCode();
    } else {
      setState({step: 'not_recognised'});
    }
  }

  function saveCode(options) {
    setState({...state, isSaving: true});
    return submitCode(payload => saveScan(client, payload, options));
  }

  /** Declining the confirmation discards a code that was just read, but never one that was kept earlier. */
  function resumeScanning() {
    const {text, wasKept} = currentScan.current;
    if (state.step === 'confirming' && !wasKept) {
      removeCode(text);
    }
    previousScan.current = {text, ignoreUntil: Date.now() + REPEAT_DELAY_MS};
    currentScan.current = null;
    setState({step: 'scanning'});
  }

  return {state, handleCode, verifyCode, saveCode, resumeScanning};
}
