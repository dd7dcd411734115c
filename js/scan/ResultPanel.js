import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Banner, Button, EmptyState, ProgressBar, Text, useAnnouncement, useSnackbar} from '../components';
import {useCycleProgress} from '../dashboard/useCycleProgress';
import {commonStrings} from '../strings/common';
import {scanStrings} from '../strings/scan';
import {useActivity, useHasPulled} from '../sync';
import {spacing, useTheme} from '../theme';
import {ConfirmationPanel} from './ConfirmationPanel';
import {Panel} from './Panel';

function MessagePanel(props) {
  return (
    <Panel>
      <EmptyState isCompact {...props} />
    </Panel>
  );
}

function VerifyingPanel() {
  const {colors} = useTheme();
  useAnnouncement(scanStrings.verifying);
  return (
    <Panel>
      <View style={styles.verifying}>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        <Text variant="section">{scanStrings.verifying}</Text>
      </View>
    </Panel>
  );
}

function CycleProgress({date}) {
  const {cycle, progress} = useCycleProgress(date);
  const label = scanStrings.saved.progress(progress, cycle);
  if (!useHasPulled() || progress.requiredHours === 0) {
    return null;
  }
  return (
    <View style={styles.progress}>
      <ProgressBar fraction={progress.countedHours / progress.requiredHours} label={label} />
      <Text aria-hidden variant="label" isCentered>
        {label}
      </Text>
    </View>
  );
}

function SavedPanel({activity, isOnPhone}) {
  const navigation = useNavigation();
  const strings = scanStrings.saved;
  return (
    <MessagePanel icon="check-decagram" tone="success" title={strings.title} message={strings.message(activity)}>
      {isOnPhone && <CycleProgress date={activity.endDate} />}
      {isOnPhone ? (
        <Button
          label={strings.viewActivity}
          onPress={() => navigation.replace('ActivityDetail', {activityId: activity.id})}
        />
      ) : (
        <Banner tone="warning" message={strings.notOnPhone} />
      )}
      <Button label={strings.done} variant="text" onPress={navigation.goBack} />
    </MessagePanel>
  );
}

/** Opens the existing entry as soon as this phone has it. */
function AlreadyLoggedPanel({activityId, onScanAnother}) {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isOnPhone = useActivity(activityId) !== undefined;

  useEffect(() => {
    if (isOnPhone) {
      showSnackbar(scanStrings.alreadyLogged.title);
      navigation.replace('ActivityDetail', {activityId});
    }
  }, [isOnPhone, activityId, navigation, showSnackbar]);

  return isOnPhone ? (
    <VerifyingPanel />
  ) : (
    <MessagePanel icon="check-all" tone="verified" {...scanStrings.alreadyLogged}>
      <Button label={scanStrings.scanAnother} variant="tonal" onPress={onScanAnother} />
    </MessagePanel>
  );
}

function NotRecognisedPanel({onScanAnother}) {
  const navigation = useNavigation();
  return (
    <MessagePanel icon="qrcode-remove" tone="error" {...scanStrings.notRecognised}>
      <Button label={scanStrings.scanAnother} onPress={onScanAnother} />
      <Button label={commonStrings.addManually} variant="tonal" onPress={() => navigation.replace('ActivityForm')} />
    </MessagePanel>
  );
}

function UnverifiedPanel({errorCode, isKept, onRetry}) {
  const navigation = useNavigation();
  const strings = scanStrings.unverified;
  const cause = strings.causes[errorCode] ?? strings.defaultCause;
  return (
    <MessagePanel
      icon={errorCode === 'network_error' ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="warning"
      title={strings.titles[errorCode] ?? strings.defaultTitle}
      message={`${cause} ${isKept ? strings.kept : strings.notKept}`.trim()}>
      <Button label={scanStrings.tryAgain} onPress={onRetry} />
      {isKept && <Button label={strings.later} variant="text" onPress={navigation.goBack} />}
    </MessagePanel>
  );
}

const PANELS_BY_STEP = {
  verifying: VerifyingPanel,
  confirming: ConfirmationPanel,
  saved: SavedPanel,
  already_logged: AlreadyLoggedPanel,
  not_recognised: NotRecognisedPanel,
  unverified: UnverifiedPanel,
};

/** Shows the panel for a `step` of useScanFlow, which receives the remaining props. */
export function ResultPanel({step, ...props}) {
  const StepPanel = PANELS_BY_STEP[step];
  return <StepPanel {...props} />;
}

const styles = StyleSheet.create({
  verifying: {alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl},
  progress: {gap: spacing.sm, marginBottom: spacing.md},
});
