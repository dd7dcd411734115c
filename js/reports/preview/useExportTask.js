import {useEffect, useEffectEvent, useState} from 'react';
import uuid from 'react-native-uuid';
import {useServices} from '../../services/ServicesContext';

const GENERATING = {status: 'generating'};

/** Returns a new directory path under the one that sign-out clears. */
export function createExportDirectoryPath() {
  return `cache/exports/${uuid.v4()}`;
}

/**
 * Runs `createFile(services, outputDirectory)` on mount and on `retry`, and removes that directory on unmount.
 * A later render does not run it again, so the file cannot change while it is read or shared.
 * @returns {{status: 'generating' | 'failed' | 'ready', file?: {path: string}, retry: () => void}}
 */
export function useTemporaryPdf(createFile) {
  const services = useServices();
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [state, setState] = useState(GENERATING);

  const createCurrentFile = useEffectEvent(outputDirectory => createFile(services, outputDirectory));

  useEffect(() => {
    const outputDirectory = createExportDirectoryPath();
    let isCurrent = true;
    setState(GENERATING);
    const generation = createCurrentFile(outputDirectory).then(
      file => isCurrent && setState({status: 'ready', file}),
      error => {
        // error.message may quote the file name, which contains the registration number.
        services.crashReporter.recordError(new Error(`PDF generation failed with ${error.code ?? error.name}`));
        return isCurrent && setState({status: 'failed'});
      },
    );
    return () => {
      isCurrent = false;
      // A conversion cannot be cancelled, and would recreate a directory removed before it ends.
      generation.then(() => services.files.remove(outputDirectory)).catch(services.crashReporter.recordError);
    };
  }, [services, attemptNumber]);

  return {...state, retry: () => setAttemptNumber(attemptNumber + 1)};
}
