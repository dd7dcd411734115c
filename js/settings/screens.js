import {ChangeEmailScreen} from './ChangeEmailScreen';
import {ChangePasswordScreen} from './ChangePasswordScreen';
import {DeleteAccountScreen} from './DeleteAccountScreen';
import {EditProfileScreen} from './EditProfileScreen';
import {PrivacyScreen} from './PrivacyScreen';
import {SettingsScreen} from './SettingsScreen';

export const settingsScreens = [
  {name: 'Settings', component: SettingsScreen},
  {name: 'EditProfile', component: EditProfileScreen},
  {name: 'ChangeEmail', component: ChangeEmailScreen},
  {name: 'ChangePassword', component: ChangePasswordScreen},
  {name: 'DeleteAccount', component: DeleteAccountScreen},
  {name: 'Privacy', component: PrivacyScreen},
];
