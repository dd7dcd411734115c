import {useMutation} from '@tanstack/react-query';
import {useSnackbar} from '../components';
import {createExportDirectoryPath} from '../reports/exportDirectory';
import {useShareFiles} from '../reports/preview/useShareFiles';
import {useServices} from '../services/ServicesContext';
import {evidenceStrings} from '../strings/evidence';
import {useLogbook} from '../sync';
import {getSharedFileName} from './fileTypes';

/** `shareEvidence(evidence)` hands the original file to the share sheet, under a safe version of its own name. */
export function useEvidenceSharing() {
  const {files} = useServices();
  const {shareFiles} = useShareFiles();
  const {getEvidencePath} = useLogbook();
  const showSnackbar = useSnackbar();
  const {shareOffline, shareFailed} = evidenceStrings.viewer;

  const {mutate, isPending} = useMutation({
    async mutationFn(evidence) {
      const title = getSharedFileName(evidence);
      const path = `${createExportDirectoryPath()}/${title}`;
      await files.copy(await getEvidencePath(evidence.id), path);
      await shareFiles({paths: [path], mimeType: evidence.mimeType, title});
    },
    onError: error => showSnackbar(error.code === 'network_error' ? shareOffline : shareFailed),
    networkMode: 'always',
    gcTime: 0,
  });
  return {shareEvidence: mutate, isSharing: isPending};
}
