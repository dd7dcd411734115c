import {useNavigation} from '@react-navigation/native';
import {getCycleForDate} from 'cpd-rules';
import {useCallback, useEffect, useState} from 'react';
import {Banner, Button, EmptyState, Header, Screen} from '../components';
import {useToday} from '../services/useToday';
import {commonStrings} from '../strings/common';
import {reportStrings} from '../strings/reports';
import {useActivities, useLogbook, useOrphanedActivities, useSyncStatus, useUser} from '../sync';
import {checkSyncState} from './audit/auditCheck';
import {FirstRegistrationGate} from './FirstRegistrationGate';
import {GeneratedPdfPreview} from './preview/GeneratedPdfPreview';
import {PdfProgress} from './preview/PdfProgress';
import {createSummaryPdf} from './summary/createSummaryPdf';
import {buildSummaryReport} from './summary/summaryReport';

const SYNC_TIMEOUT_MS = 3000;

const strings = reportStrings.summaryPreview;

/** Builds the report once, so that a later sync cannot replace the file while it is read or shared. */
function SummarySnapshot({title, cycle, isSynced}) {
  const navigation = useNavigation();
  const user = useUser();
  const activities = useActivities();
  const orphanedActivities = useOrphanedActivities();
  const {lastSyncedAt} = useSyncStatus();
  const today = useToday();
  const [snapshot] = useState(() => ({
    report: buildSummaryReport({activities, cycle, user, today}),
    findings: checkSyncState({activities, orphanedActivities, cycle}),
    lastSyncedAt,
  }));
  const createFile = useCallback(
    (services, outputDirectory) => createSummaryPdf(services, snapshot.report, outputDirectory),
    [snapshot],
  );

  const openAuditCheck = () => navigation.popTo('Tabs', {screen: 'Reports', params: {cycleStartDate: cycle.startDate}});
  const notices = [
    !isSynced && (
      <Banner key="sync" tone="warning" icon="cloud-off-outline" message={strings.notSynced(snapshot.lastSyncedAt)} />
    ),
    snapshot.findings.length > 0 && (
      <Banner
        key="findings"
        tone="warning"
        message={strings.syncFindings(snapshot.findings)}
        actions={[{label: strings.review, onPress: openAuditCheck}]}
      />
    ),
  ].filter(Boolean);

  return <GeneratedPdfPreview title={title} createFile={createFile} notices={notices} />;
}

/** Picks up changes from other phones first. Before this phone's first complete pull, any summary could be incomplete. */
function SyncedSummary({title, cycle}) {
  const {sync} = useLogbook();
  const {hasPulled} = useSyncStatus();
  const [syncStatus, setSyncStatus] = useState('syncing');

  useEffect(() => {
    if (syncStatus === 'syncing') {
      sync({timeoutMs: SYNC_TIMEOUT_MS}).then(isComplete => setSyncStatus(isComplete ? 'synced' : 'failed'));
    }
  }, [sync, syncStatus]);

  if (syncStatus === 'syncing') {
    return <PdfProgress title={title} message={strings.syncing} />;
  }
  if (!hasPulled) {
    return (
      <Screen header={<Header title={title} />}>
        <EmptyState
          icon="cloud-download-outline"
          tone="warning"
          title={strings.notPulledTitle}
          message={strings.notPulledMessage}>
          <Button label={commonStrings.retry} onPress={() => setSyncStatus('syncing')} />
        </EmptyState>
      </Screen>
    );
  }
  return <SummarySnapshot title={title} cycle={cycle} isSynced={syncStatus === 'synced'} />;
}

export function SummaryPreviewScreen({route}) {
  const cycle = getCycleForDate(route.params.cycleStartDate, useUser().profession);
  const title = strings.title(cycle);
  return (
    <FirstRegistrationGate key={cycle.startDate} title={title} cycle={cycle}>
      <SyncedSummary title={title} cycle={cycle} />
    </FirstRegistrationGate>
  );
}
