import {useNavigation} from '@react-navigation/native';
import {Button, EmptyState, Header, Screen} from '../components';
import {activityStrings} from '../strings/activities';

export function MissingActivityScreen() {
  const navigation = useNavigation();
  const {missingTitle, missingMessage, missingAction} = activityStrings.detail;
  return (
    <Screen header={<Header />}>
      <EmptyState icon="notebook-remove-outline" tone="warning" title={missingTitle} message={missingMessage}>
        <Button label={missingAction} variant="tonal" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
