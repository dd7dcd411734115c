import {Button, EmptyState, Header, Screen} from '../components';
import {commonStrings} from '../strings/common';
import {reportStrings} from '../strings/reports';
import {useHasPulled, useIsFirstPullRunning, useManualSync} from '../sync';

const RUNNING_STATE = {icon: 'cloud-download-outline', ...reportStrings.firstPull.running};
const STOPPED_STATE = {icon: 'cloud-off-outline', tone: 'warning', ...reportStrings.firstPull.stopped};

/** Renders `children` once this phone has pulled the whole logbook. Until then, an export could omit activities. */
export function FirstPullGate({title, children}) {
  const runManualSync = useManualSync();
  const hasPulled = useHasPulled();
  const isRunning = useIsFirstPullRunning();
  if (hasPulled) {
    return children;
  }
  return (
    <Screen header={<Header title={title} />}>
      <EmptyState {...(isRunning ? RUNNING_STATE : STOPPED_STATE)}>
        <Button
          label={isRunning ? reportStrings.firstPull.downloading : commonStrings.retry}
          isBusy={isRunning}
          onPress={runManualSync}
        />
      </EmptyState>
    </Screen>
  );
}
