import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useServices} from '../services/ServicesContext';
import {useIsOnline, useLogbook} from '../sync';

/**
 * Returns a query for the `{path, uri}` that displays `file`, downloading it when needed. `file` is evidence, or a
 * picked file, which has a `path` of its own. The caller must be keyed by the file.
 */
export function useDisplayFile(file) {
  const {files} = useServices();
  const {getEvidencePreviewPath} = useLogbook();
  const isOnline = useIsOnline();
  return useQuery({
    // An upload adds the server's preview, a download adds the original, and a reconnection makes either reachable.
    queryKey: ['displayFile', file.id ?? file.path, file.uploadState, file.localPath, isOnline],
    async queryFn() {
      const path = file.path ?? (await getEvidencePreviewPath(file.id));
      return {path, uri: await files.getUri(path)};
    },
    placeholderData: keepPreviousData,
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
}
