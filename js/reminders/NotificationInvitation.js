import {Banner, useSaveErrorHandler} from '../components';
import {reminderStrings as strings} from '../strings/reminders';
import {useActivities, useLocalValue, useReminders} from '../sync';
import {useNotificationPermission} from './useNotificationPermission';

/** Invites the user once, after the first activity, to turn notifications on. */
export function NotificationInvitation() {
  const handleSaveError = useSaveErrorHandler();
  const {canAsk, requestPermission} = useNotificationPermission();
  const hasActivities = useActivities().length > 0;
  const hasEnabledReminder = Object.values(useReminders().settings).includes(true);
  const [isDeclined, setIsDeclined] = useLocalValue('isNotificationInvitationDeclined', false);
  if (!canAsk || !hasActivities || !hasEnabledReminder || isDeclined) {
    return null;
  }
  return (
    <Banner
      icon="bell-outline"
      title={strings.permission.title}
      message={strings.permission.message}
      actions={[
        {label: strings.permission.allow, onPress: requestPermission},
        {label: strings.permission.postpone, onPress: () => setIsDeclined(true).catch(handleSaveError)},
      ]}
    />
  );
}
