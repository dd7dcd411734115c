import {useContext} from 'react';
import {Button, EmptyState, Screen, useConfirm} from '../components';
import {localStoreStrings as strings} from '../strings/localStore';
import {SessionContext} from './SessionProvider';

/** Shown for the session status `store_error`. The store is erased only when the user asks for that. */
export function StoreErrorScreen() {
  const {storeErrorCode, session} = useContext(SessionContext);
  const confirmAction = useConfirm();
  const isFormatNewer = storeErrorCode === 'store_format_newer';

  async function handleReset() {
    if (await confirmAction({...strings.confirmReset, isDestructive: true})) {
      await session.signOut();
    }
  }

  return (
    <Screen>
      <EmptyState
        icon={isFormatNewer ? 'cellphone-arrow-down' : 'database-alert-outline'}
        tone={isFormatNewer ? 'primary' : 'error'}
        {...(isFormatNewer ? strings.formatNewer : strings.unreadable)}>
        {!isFormatNewer && <Button label={strings.retry} onPress={session.start} />}
        <Button label={strings.reset} variant="text" onPress={handleReset} />
      </EmptyState>
    </Screen>
  );
}
