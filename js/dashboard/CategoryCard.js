import {calculateLoggedHours, isBeforeFirstRegistration} from 'cpd-rules';
import {StyleSheet, View} from 'react-native';
import {Card, Divider, ProgressBar, Text} from '../components';
import {dashboardStrings} from '../strings/dashboard';
import {formatNumber} from '../strings/format';
import {CATEGORY_LONG_LABELS} from '../strings/labels';
import {useActivities, useUser} from '../sync';
import {spacing} from '../theme';

function CategoryBar({category, loggedHours, targetHours, targetText, remainingText}) {
  const label = CATEGORY_LONG_LABELS[category];
  return (
    <View style={styles.bar}>
      <View style={styles.titleLine}>
        <Text variant="rowTitle">{label}</Text>
        <Text variant="secondary" color="textSecondary">
          <Text variant="figure">{formatNumber(loggedHours)}</Text> {targetText}
        </Text>
      </View>
      <ProgressBar
        tone={category}
        fraction={loggedHours / targetHours}
        label={`${label}: ${formatNumber(loggedHours)} ${targetText}`}
      />
      <Text variant="caption" color="textSecondary">
        {remainingText}
      </Text>
    </View>
  );
}

/** Hours by category, followed by whatever explains the ring's figures. */
export function CategoryCard({cycle, progress}) {
  const user = useUser();
  const preRegistrationActivities = useActivities().filter(activity => isBeforeFirstRegistration(activity, user));
  const preRegistrationHours = calculateLoggedHours(preRegistrationActivities, cycle).totalHours;
  const notes = [
    progress.countedHours < progress.totalHours && dashboardStrings.countedHours(progress),
    progress.isProRated && dashboardStrings.estimate(progress),
    preRegistrationHours > 0 && dashboardStrings.beforeRegistration(preRegistrationHours),
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      <CategoryBar
        category="clinical"
        loggedHours={progress.clinicalHours}
        targetHours={progress.clinicalMinimumHours}
        targetText={dashboardStrings.clinicalTarget(progress.clinicalMinimumHours)}
        remainingText={dashboardStrings.clinicalRemaining(progress.clinicalShortfallHours)}
      />
      <CategoryBar
        category="non_clinical"
        loggedHours={progress.nonClinicalHours}
        targetHours={progress.nonClinicalCapHours}
        targetText={dashboardStrings.nonClinicalTarget(progress.nonClinicalCapHours)}
        remainingText={dashboardStrings.nonClinicalRemaining(progress)}
      />
      {notes.length > 0 && <Divider />}
      {notes.map(note => (
        <Text key={note} variant="secondary">
          {note}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 14},
  bar: {gap: 6},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
