import {useServices} from '../services/ServicesContext';
import {commonStrings} from '../strings/common';
import {useSnackbar} from './SnackbarProvider';

/** Returns `openSettings()`, which opens the app's page in the system settings, or says that it could not. */
export function useOpenSettings() {
  const {permissions} = useServices();
  const showSnackbar = useSnackbar();
  return function openSettings() {
    return permissions.openSettings().catch(() => showSnackbar(commonStrings.openSettingsFailed));
  };
}
