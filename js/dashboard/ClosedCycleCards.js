import {useNavigation} from '@react-navigation/native';
import {getLocalDate, listCycles} from 'cpd-rules';
import {Banner, useSaveErrorHandler} from '../components';
import {useToday} from '../services/useToday';
import {dashboardStrings} from '../strings/dashboard';
import {useLocalValue, useUser} from '../sync';
import {useCycleProgress} from './useCycleProgress';

const strings = dashboardStrings.closedCycle;

function ClosedCycleCard({startDate, onDismiss}) {
  const navigation = useNavigation();
  const {cycle, progress} = useCycleProgress(startDate);
  if (progress.status === 'not_registered') {
    return null;
  }
  const result = progress.status === 'hours_met' ? strings.metSuffix : strings.shortSuffix(progress);
  return (
    <Banner
      icon="flag-checkered"
      title={strings.title(cycle)}
      message={`${strings.message(progress)} ${result}`}
      actions={[
        {label: strings.action, onPress: () => navigation.navigate('SummaryPreview', {cycleStartDate: startDate})},
      ]}
      onDismiss={onDismiss}
    />
  );
}

/** One card for each cycle that has closed since the account was created, until the user dismisses it. */
export function ClosedCycleCards() {
  const today = useToday();
  const user = useUser();
  const [dismissedStartDates, setDismissedStartDates] = useLocalValue('dismissedClosedCycles', []);
  const handleSaveError = useSaveErrorHandler();
  const signUpDate = getLocalDate(new Date(user.createdAt));

  return listCycles(today, user.profession)
    .filter(
      ({startDate, endDate}) => endDate < today && endDate >= signUpDate && !dismissedStartDates.includes(startDate),
    )
    .map(({startDate}) => (
      <ClosedCycleCard
        key={startDate}
        startDate={startDate}
        onDismiss={() => setDismissedStartDates([...dismissedStartDates, startDate]).catch(handleSaveError)}
      />
    ));
}
