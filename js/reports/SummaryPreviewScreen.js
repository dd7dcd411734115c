import {useNavigation} from '@react-navigation/native';
import {getCycleForDate} from 'cpd-rules';
import {Banner} from '../components';
import {useToday} from '../services/useToday';
import {reportStrings} from '../strings/reports';
import {useActivities, useLogbook, useOrphanedActivities, useUser} from '../sync';
import {checkSyncState} from './audit/auditCheck';
import {FirstPullGate} from './FirstPullGate';
import {FirstRegistrationGate} from './FirstRegistrationGate';
import {GeneratedPdfPreview} from './preview/GeneratedPdfPreview';
import {createSyncedSummaryPdf} from './summary/createSyncedSummaryPdf';

const strings = reportStrings.summaryPreview;

function SummaryPreview({title, cycle}) {
  const navigation = useNavigation();
  const logbook = useLogbook();
  const today = useToday();
  const findings = checkSyncState({activities: useActivities(), orphanedActivities: useOrphanedActivities(), cycle});

  const openAuditCheck = () => navigation.popTo('Tabs', {screen: 'Reports', params: {cycleStartDate: cycle.startDate}});
  const getNotices = ({staleSince}) =>
    [
      staleSince && (
        <Banner key="sync" tone="warning" icon="cloud-off-outline" message={strings.notSynced(staleSince)} />
      ),
      findings.length > 0 && (
        <Banner
          key="findings"
          tone="warning"
          message={strings.syncFindings(findings)}
          actions={[{label: strings.review, onPress: openAuditCheck}]}
        />
      ),
    ].filter(Boolean);

  return (
    <GeneratedPdfPreview
      title={title}
      createFile={(services, outputDirectory) =>
        createSyncedSummaryPdf(services, {logbook, cycle, today}, outputDirectory)
      }
      getNotices={getNotices}
    />
  );
}

export function SummaryPreviewScreen({route}) {
  const cycle = getCycleForDate(route.params.cycleStartDate, useUser().profession);
  const title = strings.title(cycle);
  return (
    <FirstPullGate key={cycle.startDate} title={title}>
      <FirstRegistrationGate title={title} cycle={cycle}>
        <SummaryPreview title={title} cycle={cycle} />
      </FirstRegistrationGate>
    </FirstPullGate>
  );
}
