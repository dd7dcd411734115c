import {useNavigation} from '@react-navigation/native';
import {Banner, useSaveErrorHandler} from '../components';
import {useElapsedCount} from '../services/useElapsedCount';
import {useToday} from '../services/useToday';
import {reminderStrings as strings} from '../strings/reminders';
import {openReminder} from './reminderDestination';
import {planReminders} from './reminderPlan';
import {useNotificationPermission} from './useNotificationPermission';
import {useReminderInputs} from './useReminderInputs';

/** `cycle_end` has no banner, because the dashboard shows every user a card for a closed cycle. */
const BANNER_STYLES = {
  shortfall: {tone: 'warning', icon: 'progress-clock'},
  registration_renewal: {tone: 'warning', icon: 'card-account-details-outline'},
  course_start: {tone: 'primary', icon: 'school-outline'},
};

function DueReminderBanners() {
  const navigation = useNavigation();
  const handleSaveError = useSaveErrorHandler();
  const {inputs, dismissReminder} = useReminderInputs();
  const now = Date.now();
  const plan = planReminders({...inputs, now});
  // Renders again when a reminder falls due or expires, and when its count of days changes.
  useElapsedCount(plan.flatMap(({fireAt, expiresAt}) => [fireAt, expiresAt]));
  useToday();
  const seenKeys = [...inputs.dismissedKeys, ...inputs.storedItems.filter(({sent}) => sent).map(({key}) => key)];

  // A shortfall's notification opens the dashboard, which is where its banner already is.
  const openBanner = ({kind, params}) =>
    kind === 'shortfall' ? navigation.navigate('Courses') : openReminder(navigation, {kind, ...params});

  return plan
    .filter(({key, kind, fireAt}) => kind in BANNER_STYLES && fireAt <= now && !seenKeys.includes(key))
    .map(reminder => (
      <Banner
        key={reminder.key}
        {...BANNER_STYLES[reminder.kind]}
        title={reminder.title}
        message={reminder.body}
        actions={[{label: strings.bannerActions[reminder.kind], onPress: () => openBanner(reminder)}]}
        onDismiss={() => dismissReminder(reminder.key).catch(handleSaveError)}
      />
    ));
}

/** The reminders that are due, while notifications are off. */
export function ReminderBanners() {
  return useNotificationPermission().isOff && <DueReminderBanners />;
}
