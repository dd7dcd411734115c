import {ListRow, useConfirm} from '../components';
import {settingsStrings} from '../strings/settings';
import {useSession, useUser} from '../sync';
import {useUnsyncedWork} from './useUnsyncedWork';

const strings = settingsStrings.signOut;

function getDialog(unsyncedWork, {email, emailConfirmed}) {
  if (unsyncedWork) {
    return {
      title: strings.unsyncedTitle,
      message: strings.unsyncedMessage(unsyncedWork),
      confirmLabel: strings.unsyncedConfirm,
      isDestructive: true,
    };
  }
  const message = emailConfirmed ? strings.message : `${strings.message}\n\n${strings.unconfirmedEmail(email)}`;
  return {title: strings.title, message, confirmLabel: strings.action};
}

export function SignOutRow() {
  const user = useUser();
  const unsyncedWork = useUnsyncedWork();
  const {signOut} = useSession();
  const confirmAction = useConfirm();

  async function confirmSignOut() {
    if (await confirmAction({...getDialog(unsyncedWork, user), cancelLabel: strings.stay})) {
      await signOut();
    }
  }

  return <ListRow icon="logout" title={strings.action} trailing={null} onPress={confirmSignOut} />;
}
