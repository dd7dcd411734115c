const BATCH_SIZE = 20;

export const FILE_DELETION_TASK = 'deleteUnreferencedFiles';

/** Starts the deletion of due files without waiting for the next scheduled run. */
export function enqueueFileDeletionJob({repositories}) {
  return repositories.jobs.enqueueJob(FILE_DELETION_TASK, {}, {jobKey: FILE_DELETION_TASK});
}

/** Deletes now those of `fileKeys` that are scheduled for a later deletion, so it cannot affect a file that is kept. */
export async function discardFiles(dependencies, fileKeys) {
  await dependencies.repositories.fileDeletions.rescheduleFileDeletions(fileKeys, dependencies.clock.now());
  await enqueueFileDeletionJob(dependencies);
}

/**
 * Deletes every due file in `file_deletions`. A row is removed only after its file, so a storage failure or a crash
 * loses nothing. A file that fails does not block the others; the task then rejects, and the job is retried.
 */
export async function deleteUnreferencedFiles({repositories, storage, clock}) {
  async function deleteFile(fileKey) {
    await storage.deleteFile(fileKey);
    await repositories.fileDeletions.deleteFileDeletions([fileKey]);
  }

  const errors = [];
  let fileKeys = [];
  do {
    const afterFileKey = fileKeys.at(-1) ?? '';
    fileKeys = await repositories.fileDeletions.listDueFileKeys(clock.now(), {afterFileKey, limit: BATCH_SIZE});
    await Promise.all(fileKeys.map(fileKey => deleteFile(fileKey).catch(error => errors.push(error))));
  } while (fileKeys.length === BATCH_SIZE);

  if (errors.length > 0) {
    throw new Error(`could not delete ${errors.length} files: ${errors[0].message}`, {cause: errors[0]});
  }
}
