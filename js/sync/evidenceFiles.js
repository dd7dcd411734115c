import {LIMITS} from 'cpd-rules';
import uuid from 'react-native-uuid';
import {downloadEvidence, downloadEvidencePreview} from '../api/evidence';
import {listEvidence} from './activityRecord';
import {getEvidenceDirectory} from './keys';
import {LogbookError} from './LogbookError';

const EXTENSIONS = {'application/pdf': 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png', 'image/heic': 'heic'};

function assertFileSize({sizeBytes}) {
  if (sizeBytes > LIMITS.evidenceFileBytes) {
    const message = `sizeBytes must be at most ${LIMITS.evidenceFileBytes}, received ${sizeBytes}`;
    throw new LogbookError('file_too_large', message);
  }
}

/** Keeps evidence on this phone. Each file has a directory named by its id, so no user's text is part of a path. */
export function createEvidenceFiles({store, view, client, files}) {
  const pendingDownloads = new Map();

  const getDirectory = evidenceId => getEvidenceDirectory(store.userId, evidenceId);
  const getOriginalPath = ({id, mimeType}) => `${getDirectory(id)}/original.${EXTENSIONS[mimeType] ?? 'bin'}`;
  const removeAll = paths => Promise.allSettled(paths.map(path => files.remove(path)));

  function findEvidence(evidenceId) {
    const isMatch = ({id}) => id === evidenceId;
    const hasEvidence = ({evidence}) => evidence.some(isMatch);
    const activity = view.read('activities').find(hasEvidence) ?? view.read('orphanedActivities').find(hasEvidence);
    if (!activity) {
      throw new LogbookError('evidence_not_found', `No evidence has id ${evidenceId}`);
    }
    return {...activity.evidence.find(isMatch), activityId: activity.id};
  }

  /** Copies `sourceFiles` into the user's directory and calls `commit(storedFiles)`. A failure removes the copies. */
  async function storeFiles(sourceFiles, commit) {
    sourceFiles.forEach(assertFileSize);
    const storedFiles = sourceFiles.map(({fileName, mimeType, sizeBytes}) => {
      const id = uuid.v4();
      return {id, fileName, mimeType, sizeBytes, path: getOriginalPath({id, mimeType})};
    });
    try {
      for (const [index, {path}] of storedFiles.entries()) {
        await files.copy(sourceFiles[index].path, path).catch(error => {
          throw new LogbookError('storage_failed', `Copying to ${path} failed: ${error.message}`);
        });
      }
      await commit(storedFiles);
    } catch (error) {
      await removeAll(storedFiles.map(({id}) => getDirectory(id)));
      throw error;
    }
    await removeAll(sourceFiles.map(({path}) => path).filter(path => path.startsWith('cache/picked/')));
  }

  /** Records a download, or removes it when the evidence or the session ended while it was in flight. */
  async function keepDownload({id, activityId}, path, localPaths) {
    try {
      await store.updateActivity(activityId, record => {
        if (!listEvidence(record).some(item => item.id === id)) {
          throw new LogbookError('evidence_not_found', `Evidence ${id} was removed during its download`);
        }
        return {...record, localPaths: {...record.localPaths, ...localPaths}};
      });
    } catch (error) {
      await removeAll([path]);
      throw error;
    }
  }

  /** A thumbnail and the viewer can ask for the same file at once; they share one download. */
  function downloadOnce(path, download) {
    if (!pendingDownloads.has(path)) {
      const result = download().then(() => path);
      pendingDownloads.set(
        path,
        result.finally(() => pendingDownloads.delete(path)),
      );
    }
    return pendingDownloads.get(path);
  }

  async function getEvidencePath(evidenceId) {
    const evidence = findEvidence(evidenceId);
    if (evidence.localPath && (await files.exists(evidence.localPath))) {
      return evidence.localPath;
    }
    const path = getOriginalPath(evidence);
    return downloadOnce(path, async () => {
      await downloadEvidence(client, evidenceId, path);
      await keepDownload(evidence, path, {[evidenceId]: path});
    });
  }

  /** Resolves to a file to display: a PDF's original, an image's local original, or the server's JPEG of it. */
  async function getEvidencePreviewPath(evidenceId) {
    const evidence = findEvidence(evidenceId);
    const {mimeType, localPath, uploadState} = evidence;
    // Older Android versions cannot decode HEIC, so the server's JPEG is preferred once it exists.
    const prefersServerPreview = mimeType === 'image/heic' && uploadState === 'uploaded';
    if (mimeType === 'application/pdf' || (localPath && !prefersServerPreview)) {
      return getEvidencePath(evidenceId);
    }
    const path = `${getDirectory(evidenceId)}/preview.jpg`;
    const preview = downloadOnce(path, async () => {
      if (!(await files.exists(path))) {
        await downloadEvidencePreview(client, evidenceId, path);
        await keepDownload(evidence, path, {});
      }
    });
    return localPath ? preview.catch(() => localPath) : preview;
  }

  return {findEvidence, storeFiles, getEvidencePath, getEvidencePreviewPath};
}
