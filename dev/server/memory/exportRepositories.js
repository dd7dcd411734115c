import {findRow} from './store.js';

/** The only process cannot outlive its memory, so no export is ever abandoned. */
export function createExportRepositories(store) {
  const table = store.getTable('evidenceExports');
  const updateExport = (row, changes) => table.set(row.userId, {...row, ...changes}).get(row.userId);
  return {
    evidenceExports: {
      findExport: userId => table.get(userId),
      insertExport: row => table.set(row.userId, row),
      claimExport(now, lease) {
        const row = findRow(table, candidate => candidate.status === 'queued');
        return row && updateExport(row, {...lease, status: 'running', attemptCount: 1});
      },
      updateLeasedExport({userId, leaseId}, changes) {
        const row = table.get(userId);
        return row?.leaseId === leaseId && row.status === 'running' && Boolean(updateExport(row, changes));
      },
      deleteExport(userId) {
        const row = table.get(userId);
        table.delete(userId);
        return row;
      },
    },
  };
}
