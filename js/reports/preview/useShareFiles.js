import {useRef, useState} from 'react';
import {useSnackbar} from '../../components';
import {useServices} from '../../services/ServicesContext';
import {reportStrings} from '../../strings/reports';

/** Opens one share sheet at a time. A cancelled share shows nothing and does not call `onShared`. */
export function useShareFiles() {
  const {share} = useServices();
  const showSnackbar = useSnackbar();
  const [isSharing, setIsSharing] = useState(false);
  // Two taps can arrive before the render that disables the button.
  const isSharingRef = useRef(false);

  const shareFiles = async (options, onShared) => {
    if (isSharingRef.current) {
      return;
    }
    isSharingRef.current = true;
    setIsSharing(true);
    try {
      if ((await share.shareFiles(options)) === 'shared') {
        onShared?.();
      }
    } catch {
      showSnackbar(reportStrings.preview.shareFailed);
    } finally {
      isSharingRef.current = false;
      setIsSharing(false);
    }
  };

  return {shareFiles, isSharing};
}
