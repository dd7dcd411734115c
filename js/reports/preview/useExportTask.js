import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useServices} from '../../services/ServicesContext';
import {createExportDirectoryPath} from '../exportDirectory';
import {ExportError} from '../ExportError';

const INITIAL_STATE = {status: 'running'};

/**
 * Runs `runTask({services, outputDirectory, signal, onProgress})` on mount and on `restart`. A later render does not
 * run it again, so a file cannot change while it is read or shared. `status` is 'running' (with the latest `progress`),
 * 'failed' (with `error`) or 'ready' (with `result`).
 *
 * Unmounting aborts `signal` and removes `outputDirectory`, unless `keepFiles()` was called. Call it after a share,
 * because the receiving app may read the files later; the next launch or sign-out then removes them.
 */
export function useExportTask(runTask) {
  const services = useServices();
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [state, setState] = useState(INITIAL_STATE);
  const areFilesKeptRef = useRef(false);

  const runAttempt = useEffectEvent(async (outputDirectory, signal) => {
    const updateState = nextState => signal.aborted || setState(nextState);
    const onProgress = progress => updateState({status: 'running', progress});
    try {
      updateState({status: 'ready', result: await runTask({services, outputDirectory, signal, onProgress})});
    } catch (error) {
      if (!(error instanceof ExportError || signal.aborted)) {
        // error.message may quote the file name, which contains the registration number.
        services.crashReporter.recordError(new Error(`export failed with ${error.code ?? error.name}`));
      }
      updateState({status: 'failed', error});
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    const outputDirectory = createExportDirectoryPath();
    areFilesKeptRef.current = false;
    const completion = runAttempt(outputDirectory, controller.signal);
    return () => {
      controller.abort();
      if (!areFilesKeptRef.current) {
        // A conversion cannot be cancelled, and would recreate a directory removed before it ends.
        completion.then(() => services.files.remove(outputDirectory)).catch(services.crashReporter.recordError);
      }
    };
  }, [services, attemptNumber]);

  function restart() {
    setState(INITIAL_STATE);
    setAttemptNumber(attemptNumber + 1);
  }

  function keepFiles() {
    areFilesKeptRef.current = true;
  }

  return {...state, restart, keepFiles};
}
