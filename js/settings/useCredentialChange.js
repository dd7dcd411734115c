import {useNavigation} from '@react-navigation/native';
import {useSnackbar} from '../components';
import {useLogbook} from '../sync';

/**
 * Returns `completeChange(request, successMessage)`, which awaits a `request` that answers the changed user, then
 * closes the screen. It rejects as `request` does.
 */
export function useCredentialChange() {
  const navigation = useNavigation();
  const {applyServerUser, sync} = useLogbook();
  const showSnackbar = useSnackbar();

  return async function completeChange(request, successMessage) {
    const user = await request.catch(async error => {
      // The form needs its current password field: the recovery link was opened too long ago, or another phone has set
      // a password or confirmed the email since this one synced.
      if (error.code === 'current_password_required') {
        navigation.setParams({isRecovery: false});
        await sync();
      }
      throw error;
    });
    // The server has made the change, so a failed local write is not reported as a failure. The next pull repeats it.
    await applyServerUser(user).catch(() => {});
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    showSnackbar(successMessage);
  };
}
