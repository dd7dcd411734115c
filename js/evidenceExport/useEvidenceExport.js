import {useEffect, useEffectEvent, useState} from 'react';
import {ApiError} from '../api/ApiError';
import {createExportDirectoryPath} from '../reports/preview/useTemporaryPdf';
import {useServices} from '../services/ServicesContext';
import {useToday} from '../services/useToday';
import {useApiClient, useLogbook} from '../sync';
import {ExportError, runEvidenceExport} from './runEvidenceExport';

const INITIAL_STATE = {status: 'running', progress: {phase: 'syncing'}};

/**
 * Runs the export of `cycle` on mount and on `restart`. Unmounting cancels it and removes its files.
 * `status` is 'running' (with `progress`), 'failed' (with `failureKind`) or 'ready' (with `result`).
 */
export function useEvidenceExport(cycle) {
  const services = useServices();
  const client = useApiClient();
  const logbook = useLogbook();
  const today = useToday();
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [state, setState] = useState(INITIAL_STATE);

  function getFailureKind(error) {
    if (!(error instanceof ApiError || error instanceof ExportError)) {
      // error.message may quote a file name, which contains the registration number.
      services.crashReporter.recordError(new Error(`Evidence export failed with ${error.code ?? error.name}`));
      return 'phone';
    }
    const isOffline = error.code === 'network_error' || !logbook.getSyncStatus().isOnline;
    return isOffline ? 'offline' : (error.kind ?? 'server');
  }

  const runExport = useEffectEvent(async (outputDirectory, signal) => {
    const updateState = nextState => signal.aborted || setState(nextState);
    const onProgress = progress => updateState({status: 'running', progress});
    try {
      const context = {services, client, logbook, cycle, today, outputDirectory, signal, onProgress};
      updateState({status: 'ready', result: await runEvidenceExport(context)});
    } catch (error) {
      updateState({status: 'failed', failureKind: getFailureKind(error)});
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    const outputDirectory = createExportDirectoryPath();
    const completion = runExport(outputDirectory, controller.signal);
    return () => {
      controller.abort();
      completion.then(() => services.files.remove(outputDirectory)).catch(services.crashReporter.recordError);
    };
  }, [services, attemptNumber]);

  function restart() {
    setState(INITIAL_STATE);
    setAttemptNumber(attemptNumber + 1);
  }

  return {...state, restart};
}
