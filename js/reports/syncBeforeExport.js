export const EXPORT_SYNC_TIMEOUT_MS = 3000;

/** Picks up another phone's changes without hanging on a slow network. Resolves to whether the sync completed. */
export function syncBeforeExport(logbook) {
  return logbook.sync({timeoutMs: EXPORT_SYNC_TIMEOUT_MS});
}
