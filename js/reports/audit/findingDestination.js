/**
 * Returns the `navigation.navigate` arguments of the screen that resolves `finding`.
 * A finding about one activity opens it; one about several opens the list, filtered and labelled `filterLabel`.
 */
export function getFindingDestination({kind, activityIds}, {cycle, progress, filterLabel}) {
  const cycleStartDate = cycle.startDate;
  switch (kind) {
    case 'hours_outstanding':
    case 'clinical_shortfall':
      // The form's default date, today, would put the activity in the current cycle.
      return progress.status === 'ended_short'
        ? ['ActivityForm', {initialValues: {endDate: cycle.endDate}}]
        : ['Courses'];
    case 'requirement_unknown':
      return ['SummaryPreview', {cycleStartDate}];
    case 'hours_met':
    case 'evidence_complete':
      return ['Activities', {cycleStartDate}];
    case 'not_registered':
    case 'registration_lapsed':
    case 'registration_complete':
      return ['EditProfile'];
    case 'deleted_elsewhere':
    case 'rejected_changes':
    case 'failed_files':
    case 'registration_rejected':
      return ['SyncProblems'];
    default:
      if (activityIds.length === 1) {
        return [kind === 'no_provider' ? 'ActivityForm' : 'ActivityDetail', {activityId: activityIds[0]}];
      }
      return [
        'Activities',
        kind === 'no_evidence' ? {cycleStartDate, evidence: 'without'} : {cycleStartDate, activityIds, filterLabel},
      ];
  }
}
