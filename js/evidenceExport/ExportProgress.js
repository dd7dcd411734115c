import {useNavigation} from '@react-navigation/native';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {
  Button,
  Card,
  Header,
  Icon,
  IconTile,
  ListCard,
  ListRow,
  ProgressBar,
  Screen,
  Text,
  useAnnouncement,
} from '../components';
import {commonStrings} from '../strings/common';
import {evidenceExportStrings as strings} from '../strings/evidenceExport';
import {useSyncStatus} from '../sync';
import {spacing, useTheme} from '../theme';

const STEPS = ['backup', 'summary', 'assembly', 'download'];

/** The step that each phase belongs to, and the range of the progress bar that it covers. */
const PHASES = {
  syncing: {step: 'backup', start: 0.03, end: 0.03},
  uploading: {step: 'backup', start: 0.03, end: 0.15},
  summarising: {step: 'summary', start: 0.15, end: 0.2},
  queued: {step: 'assembly', start: 0.2, end: 0.2},
  adding: {step: 'assembly', start: 0.2, end: 0.7},
  indexing: {step: 'assembly', start: 0.72, end: 0.72},
  downloading: {step: 'download', start: 0.75, end: 1},
};

function getStepState(step, currentStep) {
  if (step === currentStep) {
    return 'current';
  }
  return STEPS.indexOf(step) < STEPS.indexOf(currentStep) ? 'done' : 'upcoming';
}

function StepRow({step, state}) {
  const {colors} = useTheme();
  const indicators = {
    done: <Icon name="check-circle" size={24} tone="success" />,
    current: <ActivityIndicator aria-hidden color={colors.primary} />,
    upcoming: <Icon name="circle-outline" size={24} color="outline" />,
  };
  return (
    <ListRow
      accessible
      role="group"
      aria-label={strings.stepLabel(strings.steps[step], strings.stepStates[state])}
      leading={<View style={styles.indicator}>{indicators[state]}</View>}
      title={strings.steps[step]}
    />
  );
}

/** The upload queue reports through the sync status, and every other phase through `progress`. */
function useCompletedCount({phase, completedCount = 0, itemCount}) {
  const {pendingFileCount} = useSyncStatus();
  return phase === 'uploading' ? Math.max(0, itemCount - pendingFileCount) : completedCount;
}

/** `progress` is `{phase, itemCount?, completedCount?, itemFraction?}`. Leaving the screen cancels the export. */
export function ExportProgress({progress = {phase: 'syncing'}}) {
  const navigation = useNavigation();
  const {phase, itemCount = 1, itemFraction = 0} = progress;
  const {step: currentStep, start, end} = PHASES[phase];
  const completedCount = useCompletedCount(progress);
  const fraction = start + ((end - start) * (completedCount + itemFraction)) / Math.max(itemCount, 1);
  const message = strings.progress[phase]({itemNumber: Math.min(completedCount + 1, itemCount), itemCount});
  useAnnouncement(strings.steps[currentStep]);

  return (
    <Screen
      header={<Header title={strings.title} />}
      footer={<Button label={commonStrings.cancel} variant="tonal" onPress={navigation.goBack} />}>
      <Card style={styles.card}>
        <View style={styles.illustration}>
          <IconTile icon="file-document-multiple-outline" size={72} isRound />
        </View>
        <Text role="heading" variant="headline" isCentered>
          {message}
        </Text>
        <ProgressBar fraction={fraction} label={message} />
        <Text variant="secondary" color="textSecondary" isCentered>
          {strings.keepOpen}
        </Text>
      </Card>
      <ListCard>
        {STEPS.map(step => (
          <StepRow key={step} step={step} state={getStepState(step, currentStep)} />
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.lg, paddingHorizontal: 20, paddingVertical: spacing.xl},
  illustration: {alignItems: 'center'},
  indicator: {minWidth: 24, minHeight: 24, alignItems: 'center', justifyContent: 'center'},
});
