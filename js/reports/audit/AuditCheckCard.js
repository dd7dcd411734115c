import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {IconTile, ListCard, ListRow} from '../../components';
import {useToday} from '../../services/useToday';
import {reportStrings} from '../../strings/reports';
import {useActivities, useOrphanedActivities, useUser} from '../../sync';
import {useIsRequirementKnown} from '../useRegisteredSinceDate';
import {runAuditCheck} from './auditCheck';
import {getFindingDestination} from './findingDestination';

const WARNING_ICONS = {
  requirement_unknown: 'help',
  hours_outstanding: 'progress-clock',
  clinical_shortfall: 'tooth-outline',
  no_evidence: 'paperclip',
  no_provider: 'domain',
  duplicates: 'content-duplicate',
  before_registration: 'calendar-alert',
  deleted_elsewhere: 'cellphone-remove',
  rejected_changes: 'cloud-alert-outline',
  failed_files: 'file-alert-outline',
  pending_files: 'cloud-upload-outline',
  registration_rejected: 'cloud-alert-outline',
  registration_lapsed: 'card-account-details-outline',
};

export function AuditCheckCard({cycle, progress}) {
  const navigation = useNavigation();
  const user = useUser();
  const activities = useActivities();
  const orphanedActivities = useOrphanedActivities();
  const today = useToday();
  const isRequirementKnown = useIsRequirementKnown(cycle);
  const findings = useMemo(
    () => runAuditCheck({activities, orphanedActivities, cycle, progress, isRequirementKnown, user, today}),
    [activities, orphanedActivities, cycle, progress, isRequirementKnown, user, today],
  );

  return (
    <ListCard>
      {findings.map(finding => {
        const {title, subtitle, filterLabel} = reportStrings.findings[finding.kind](finding, {progress, user});
        const icon = finding.isPassed ? 'check' : WARNING_ICONS[finding.kind];
        return (
          <ListRow
            key={finding.kind}
            leading={<IconTile icon={icon} tone={finding.isPassed ? 'success' : 'warning'} size={36} isRound />}
            title={title}
            subtitle={subtitle}
            onPress={() => navigation.navigate(...getFindingDestination(finding, {cycle, progress, filterLabel}))}
          />
        );
      })}
    </ListCard>
  );
}
