import {LIMITS} from 'cpd-rules';
import {useRef, useState} from 'react';
import {useOpenSettings} from '../components';
import {useServices} from '../services/ServicesContext';
import {commonStrings} from '../strings/common';
import {evidenceStrings} from '../strings/evidence';
import {getLogbookErrorMessage} from '../strings/syncProblems';
import {LogbookError} from '../sync';
import {checkPickedFiles} from './pickedFileChecks';
import {removeCachedCopies} from './usePickedFiles';

/**
 * Picks files for `activity`, beside a form's unsaved `pickedFiles`, and passes the acceptable ones to `onPick`.
 * `problem` holds the `Banner` props that explain a refusal or a failure.
 */
export function useEvidencePicker({activity, pickedFiles = [], onPick}) {
  const {files, permissions, pickers} = useServices();
  const openSettings = useOpenSettings();
  const isPickingRef = useRef(false);
  const [isPicking, setIsPicking] = useState(false);
  const [problem, setProblem] = useState(null);
  const fileCount = (activity?.evidence.length ?? 0) + pickedFiles.length;

  function showCameraProblem(status) {
    const settingsAction = {label: commonStrings.openSettings, onPress: openSettings};
    setProblem({
      tone: 'warning',
      icon: 'camera-off-outline',
      message: evidenceStrings.cameraProblems[status],
      actions: status === 'blocked' ? [settingsAction] : [],
    });
  }

  async function takePhoto() {
    const status = await permissions.request('camera');
    if (status !== 'granted') {
      showCameraProblem(status);
      return [];
    }
    return pickers.takePhoto();
  }

  const pickersBySource = {
    camera: takePhoto,
    photos: () => pickers.pickPhotos({limit: LIMITS.evidenceFilesPerActivity - fileCount}),
    files: () => pickers.pickDocuments(),
  };

  async function addFiles(newFiles) {
    const {acceptedFiles, refusals} = checkPickedFiles(newFiles, fileCount);
    const refusedFiles = refusals.map(({file}) => file);
    await removeCachedCopies(files, refusedFiles);
    if (refusals.length > 0) {
      const messages = refusals.map(({file, code}) => evidenceStrings.fileProblem(code, file));
      setProblem({tone: 'error', message: messages.join('\n\n')});
    }
    if (acceptedFiles.length > 0) {
      await onPick(acceptedFiles);
    }
  }

  function showFailure(error) {
    if (error.code === 'camera_unavailable') {
      showCameraProblem('unavailable');
    } else {
      const message = error instanceof LogbookError ? getLogbookErrorMessage(error) : evidenceStrings.pickFailed;
      setProblem({tone: 'error', message});
    }
  }

  /** @param {'camera' | 'photos' | 'files'} source */
  async function pickFrom(source) {
    if (isPickingRef.current) {
      return;
    }
    isPickingRef.current = true;
    setIsPicking(true);
    setProblem(null);
    await pickersBySource[source]().then(addFiles).catch(showFailure);
    isPickingRef.current = false;
    setIsPicking(false);
  }

  return {fileCount, pickFrom, isPicking, problem, dismissProblem: () => setProblem(null)};
}
