import {syncBeforeExport} from '../syncBeforeExport';
import {createSummaryPdf} from './createSummaryPdf';
import {buildSummaryReport} from './summaryReport';

/**
 * Writes the summary of `cycle` as it stands after `syncBeforeExport`.
 * A sync rarely changes the report, so printing starts at once and is repeated only when it did.
 * @returns {Promise<{path: string, staleSince: string | null}>} `staleSince` is the last sync's time if this one failed.
 */
export async function createSyncedSummaryPdf(services, {logbook, cycle, today}, outputDirectory) {
  const buildReport = () =>
    buildSummaryReport({activities: logbook.getActivities(), user: logbook.getUser(), cycle, today});
  const localReport = buildReport();
  const [isSynced, localFile] = await Promise.all([
    syncBeforeExport(logbook),
    createSummaryPdf(services, localReport, outputDirectory),
  ]);
  const staleSince = isSynced ? null : logbook.getSyncStatus().lastSyncedAt;
  const syncedReport = buildReport();
  const isUnchanged = JSON.stringify(syncedReport) === JSON.stringify(localReport);
  const {path} = isUnchanged ? localFile : await createSummaryPdf(services, syncedReport, outputDirectory);
  return {path, staleSince};
}
