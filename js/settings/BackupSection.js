import {useNavigation} from '@react-navigation/native';
import {ActivityIndicator} from 'react-native';
import {useSyncProblems} from '../activities/useSyncProblems';
import {useAccountAction} from '../auth/useAccountAction';
import {ListCard, ListRow, SectionHeader} from '../components';
import {useUnverifiedCodes} from '../scan/useUnverifiedCodes';
import {SpreadsheetExportRow} from '../spreadsheet/SpreadsheetExportRow';
import {formatUnsyncedWork, settingsStrings} from '../strings/settings';
import {syncProblemStrings} from '../strings/syncProblems';
import {useManualSync, useSyncStatus} from '../sync';
import {useTheme} from '../theme';

const strings = settingsStrings.backup;

/** Returns the `ListRow` props for the sync's progress. It never claims a complete backup while work needs the user. */
function getStatusRow({isOnline, isSyncing, hasPulled, pendingChangeCount, pendingFileCount}, needsAttention) {
  const pendingWork = formatUnsyncedWork({changeCount: pendingChangeCount, fileCount: pendingFileCount});
  if (pendingWork && !isOnline) {
    const title = strings.waiting(pendingWork);
    return {icon: 'cloud-off-outline', tone: 'warning', title, subtitle: strings.waitingOffline};
  }
  if (pendingWork) {
    const subtitle = isSyncing ? strings.sending : strings.waitingToRetry;
    return {icon: 'cloud-upload-outline', title: strings.waiting(pendingWork), subtitle};
  }
  if (!hasPulled && isSyncing) {
    return {icon: 'cloud-download-outline', title: strings.pulling, subtitle: strings.pullingAdvice};
  }
  if (!hasPulled) {
    return {icon: 'cloud-off-outline', tone: 'warning', title: strings.notPulled, subtitle: strings.notPulledAdvice};
  }
  if (needsAttention) {
    return null;
  }
  const subtitle = isOnline ? strings.storedInAustralia : strings.offline;
  return {icon: 'cloud-check-outline', title: strings.complete, subtitle};
}

function SyncNowRow({lastSyncedAt}) {
  const {colors} = useTheme();
  const {mutate, isPending} = useAccountAction(useManualSync());
  return (
    <ListRow
      icon="sync"
      title={strings.syncNow}
      subtitle={lastSyncedAt && strings.lastSynced(lastSyncedAt)}
      trailing={isPending ? <ActivityIndicator aria-hidden color={colors.primary} /> : null}
      aria-busy={isPending}
      disabled={isPending}
      onPress={mutate}
    />
  );
}

export function BackupSection() {
  const navigation = useNavigation();
  const syncStatus = useSyncStatus();
  const {problemCount} = useSyncProblems();
  const codeCount = useUnverifiedCodes().codes.length;
  const statusRow = getStatusRow(syncStatus, problemCount + codeCount > 0);
  return (
    <>
      <SectionHeader title={strings.title} />
      <ListCard>
        {problemCount > 0 && (
          <ListRow
            icon="cloud-alert-outline"
            tone="error"
            title={syncProblemStrings.bannerTitle(problemCount)}
            subtitle={strings.problemAdvice}
            onPress={() => navigation.navigate('SyncProblems')}
          />
        )}
        {codeCount > 0 && (
          <ListRow
            icon="qrcode-scan"
            tone="warning"
            title={strings.unverifiedCodes(codeCount)}
            subtitle={strings.unverifiedCodesAdvice}
            onPress={() => navigation.popTo('Tabs', {screen: 'Dashboard'})}
          />
        )}
        {statusRow && <ListRow accessible {...statusRow} />}
        <SyncNowRow lastSyncedAt={syncStatus.lastSyncedAt} />
        <SpreadsheetExportRow />
      </ListCard>
    </>
  );
}
