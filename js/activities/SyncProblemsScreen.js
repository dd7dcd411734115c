import {ActivityRow, Banner, Button, EmptyState, Header, ListCard, Screen, Text} from '../components';
import {syncProblemStrings} from '../strings/syncProblems';
import {SyncBadge} from './SyncBadge';
import {useRejectionActions} from './useRejectionActions';
import {useSyncProblems} from './useSyncProblems';

function RejectedDocumentBanner({documentKey}) {
  const {retryAction, discardAction} = useRejectionActions(documentKey);
  return (
    <Banner
      tone="error"
      title={syncProblemStrings.documentTitles[documentKey]}
      message={syncProblemStrings.documentMessage}
      actions={[retryAction, discardAction]}
    />
  );
}

export function SyncProblemsScreen({navigation}) {
  const {activities, documentKeys, problemCount} = useSyncProblems();
  const {title, introduction, resolvedTitle, resolvedMessage, done} = syncProblemStrings;
  return (
    <Screen header={<Header title={title} />}>
      {problemCount === 0 && (
        <EmptyState icon="cloud-check-outline" tone="success" title={resolvedTitle} message={resolvedMessage}>
          <Button label={done} variant="tonal" onPress={navigation.goBack} />
        </EmptyState>
      )}
      {activities.length > 0 && (
        <>
          <Text color="textSecondary">{introduction}</Text>
          <ListCard>
            {activities.map(activity => (
              <ActivityRow
                key={activity.id}
                activity={activity}
                onPress={() => navigation.navigate('ActivityDetail', {activityId: activity.id})}>
                <SyncBadge activity={activity} />
              </ActivityRow>
            ))}
          </ListCard>
        </>
      )}
      {documentKeys.map(key => (
        <RejectedDocumentBanner key={key} documentKey={key} />
      ))}
    </Screen>
  );
}
