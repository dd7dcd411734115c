import {calculateLoggedHours, isActivityInRange, listCycles} from 'cpd-rules';
import {Banner, DropdownChip, IconTile, ListCard, ListRow, Screen, SectionHeader, TabHeader} from '../components';
import {isEligibleForCv} from '../cv/cvActivities';
import {useCycleProgress} from '../dashboard/useCycleProgress';
import {useToday} from '../services/useToday';
import {formatCycleYears, formatDateRange} from '../strings/format';
import {reportStrings as strings} from '../strings/reports';
import {useActivities, useHasPulled, useUser} from '../sync';
import {AuditCheckCard} from './audit/AuditCheckCard';
import {countEvidenceFiles} from './summary/summaryReport';
import {SummaryCard} from './SummaryCard';

export function ReportsScreen({navigation, route}) {
  const user = useUser();
  const activities = useActivities();
  const hasPulled = useHasPulled();
  const today = useToday();
  const {cycle, progress} = useCycleProgress(route.params?.cycleStartDate);
  const cvActivityCount = activities.filter(isEligibleForCv).length;

  const header = (
    <TabHeader title={strings.title}>
      <DropdownChip
        title={strings.cycle}
        label={formatCycleYears(cycle)}
        value={cycle.startDate}
        options={listCycles(today, user.profession).map(option => ({
          value: option.startDate,
          label: formatCycleYears(option),
          description: hasPulled
            ? strings.cycleOption(option, calculateLoggedHours(activities, option).activityCount)
            : formatDateRange(option),
        }))}
        onSelect={cycleStartDate => navigation.setParams({cycleStartDate})}
      />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <SummaryCard
        description={hasPulled ? strings.summaryDescription(progress) : strings.summaryNotPulled}
        evidenceCount={countEvidenceFiles(activities.filter(activity => isActivityInRange(activity, cycle)))}
        onExport={() => navigation.navigate('SummaryPreview', {cycleStartDate: cycle.startDate})}
        onExportWithEvidence={() => navigation.navigate('EvidenceExport', {cycleStartDate: cycle.startDate})}
      />
      <SectionHeader title={strings.auditCheck} />
      {hasPulled ? (
        <AuditCheckCard cycle={cycle} progress={progress} />
      ) : (
        <Banner tone="warning" icon="cloud-download-outline" message={strings.notPulled} />
      )}
      <ListCard>
        <ListRow
          leading={<IconTile icon="card-account-details-outline" tone="verified" />}
          title={strings.createCv}
          subtitle={strings.cvDescription(cvActivityCount)}
          onPress={() => navigation.navigate('CvEditor')}
        />
      </ListCard>
    </Screen>
  );
}
