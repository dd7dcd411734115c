import {Button, EmptyState, Header, Screen} from '../components';
import {commonStrings} from '../strings/common';
import {reportStrings} from '../strings/reports';
import {useHasPulled, useIsFirstPullRunning, useLogbook} from '../sync';

const strings = reportStrings.summaryPreview;

/** Renders `children` once this phone has pulled the whole logbook. Until then, an export could omit activities. */
export function FirstPullGate({title, children}) {
  const {sync} = useLogbook();
  const hasPulled = useHasPulled();
  const isSyncing = useIsFirstPullRunning();
  if (hasPulled) {
    return children;
  }
  return (
    <Screen header={<Header title={title} />}>
      <EmptyState
        icon="cloud-download-outline"
        tone="warning"
        title={strings.notPulledTitle}
        message={strings.notPulledMessage}>
        <Button label={commonStrings.retry} isBusy={isSyncing} onPress={sync} />
      </EmptyState>
    </Screen>
  );
}
