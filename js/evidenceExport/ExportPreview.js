import {useNavigation} from '@react-navigation/native';
import {Banner} from '../components';
import {checkSyncState} from '../reports/audit/auditCheck';
import {PdfPreview} from '../reports/preview/PdfPreview';
import {evidenceExportStrings as strings} from '../strings/evidenceExport';
import {reportStrings} from '../strings/reports';
import {useActivities, useOrphanedActivities} from '../sync';
import {OmittedFilesBanner} from './OmittedFilesBanner';

/** The findings about files are left to `omittedFiles`, which names each one. */
const ACTIVITY_FINDING_KINDS = ['deleted_elsewhere', 'rejected_changes'];

export function ExportPreview({cycle, result: {paths, omittedFiles, oversizedParts}, onExportAgain, onShared}) {
  const navigation = useNavigation();
  const findings = checkSyncState({
    activities: useActivities(),
    orphanedActivities: useOrphanedActivities(),
    cycle,
  }).filter(finding => ACTIVITY_FINDING_KINDS.includes(finding.kind));
  const openActivity = ({activityId}) => navigation.navigate('ActivityDetail', {activityId});

  const notices = [
    omittedFiles.length > 0 && (
      <OmittedFilesBanner
        key="omitted"
        files={omittedFiles}
        onOpenActivity={openActivity}
        onExportAgain={onExportAgain}
      />
    ),
    ...oversizedParts.map(({partNumber, file}) => (
      <Banner
        key={partNumber}
        tone="warning"
        title={strings.oversized.title(partNumber)}
        message={strings.oversized.message(file)}
        actions={[
          {label: strings.oversized.action, onPress: () => openActivity(file)},
          {label: strings.exportAgain, onPress: onExportAgain},
        ]}
      />
    )),
    findings.length > 0 && (
      <Banner
        key="findings"
        tone="warning"
        message={reportStrings.summaryPreview.syncFindings(findings)}
        actions={[{label: reportStrings.summaryPreview.review, onPress: () => navigation.navigate('SyncProblems')}]}
      />
    ),
  ].filter(Boolean);

  return <PdfPreview title={strings.title} paths={paths} notices={notices} onShared={onShared} />;
}
