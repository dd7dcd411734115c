import {isActivityInRange, listCycles} from 'cpd-rules';
import {deleteAccount} from '../api/account';
import {useAccountAction} from '../auth/useAccountAction';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Header,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  useConfirm,
} from '../components';
import {useToday} from '../services/useToday';
import {SpreadsheetExportRow} from '../spreadsheet/SpreadsheetExportRow';
import {settingsStrings} from '../strings/settings';
import {useActivities, useApiClient, useHasPulled, useSession, useUser} from '../sync';

const strings = settingsStrings.deletion;

/** Returns `{cycle, activityCount, fileCount}` for each cycle that has activities, newest first. */
function useCycleContents() {
  const activities = useActivities();
  return listCycles(useToday(), useUser().profession)
    .map(cycle => {
      const cycleActivities = activities.filter(activity => isActivityInRange(activity, cycle));
      const fileCount = cycleActivities.flatMap(activity => activity.evidence).length;
      return {cycle, activityCount: cycleActivities.length, fileCount};
    })
    .filter(({activityCount}) => activityCount > 0);
}

function ExportOffer({navigation}) {
  const cycleContents = useCycleContents();
  if (cycleContents.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={strings.exportTitle} />
      <Banner icon="archive-clock-outline" message={strings.exportAdvice} />
      <ListCard>
        {cycleContents.map(({cycle, ...counts}) => (
          <ListRow
            key={cycle.startDate}
            icon="file-pdf-box"
            title={strings.exportCycle(cycle)}
            subtitle={strings.cycleContents(counts)}
            onPress={() =>
              navigation.navigate(counts.fileCount > 0 ? 'EvidenceExport' : 'SummaryPreview', {
                cycleStartDate: cycle.startDate,
              })
            }
          />
        ))}
        <SpreadsheetExportRow />
      </ListCard>
    </>
  );
}

export function DeleteAccountScreen({navigation}) {
  const client = useApiClient();
  const {email} = useUser();
  const hasPulled = useHasPulled();
  const {eraseDeletedAccount} = useSession();
  const confirmAction = useConfirm();
  const deletion = useAccountAction(async () => {
    await deleteAccount(client);
    await eraseDeletedAccount();
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: strings.confirmTitle,
      message: strings.confirmMessage(email),
      confirmLabel: strings.confirm,
      cancelLabel: strings.cancel,
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <Screen
      header={<Header title={strings.title} />}
      footer={
        <>
          {deletion.errorMessage && <Banner tone="error" message={deletion.errorMessage} />}
          <Button label={strings.action} variant="destructive" isBusy={deletion.isPending} onPress={confirmDeletion} />
        </>
      }>
      <Card>
        <EmptyState isCompact icon="trash-can-outline" tone="error" title={strings.heading} message={strings.message} />
      </Card>
      {!hasPulled && <Banner tone="warning" icon="cloud-download-outline" message={strings.notPulled} />}
      <ExportOffer navigation={navigation} />
    </Screen>
  );
}
