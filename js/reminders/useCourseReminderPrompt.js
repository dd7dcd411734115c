import {useReminders} from '../sync';
import {useNotificationPermission} from './useNotificationPermission';

/** Returns the function to call after a booking. It asks for notifications once, if course reminders are on. */
export function useCourseReminderPrompt() {
  const {settings} = useReminders();
  const {requestPermission} = useNotificationPermission();
  return function promptForCourseReminder() {
    if (settings.courseStartEnabled) {
      requestPermission();
    }
  };
}
