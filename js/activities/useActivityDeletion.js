import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useConfirm, useSnackbar} from '../components';
import {activityStrings} from '../strings/activities';
import {commonStrings} from '../strings/common';
import {useLogbook} from '../sync';
import {useLogbookAction} from './useLogbookAction';

/**
 * `requestDeletion(activity)` asks, deletes, and closes every screen that shows the activity. `isDeleting` stays true
 * while those screens close. `onDeleted` runs just before they do.
 */
export function useActivityDeletion(onDeleted) {
  const navigation = useNavigation();
  const {deleteActivity} = useLogbook();
  const confirmAction = useConfirm();
  const showSnackbar = useSnackbar();
  const runAction = useLogbookAction();
  const [isDeleting, setIsDeleting] = useState(false);

  function closeScreens(activityId) {
    const {routes} = navigation.getState();
    navigation.pop(routes.length - routes.findIndex(route => route.params?.activityId === activityId));
  }

  const requestDeletion = activity =>
    runAction(async () => {
      const {title, message, done} = activityStrings.deletion;
      const dialog = {title, message: message(activity), confirmLabel: commonStrings.delete, isDestructive: true};
      if (!(await confirmAction(dialog))) {
        return;
      }
      setIsDeleting(true);
      await deleteActivity(activity.id).catch(error => {
        setIsDeleting(false);
        throw error;
      });
      onDeleted?.();
      closeScreens(activity.id);
      showSnackbar(done);
    });

  return {requestDeletion, isDeleting};
}
