import {calculateRequiredHours, getCycleForDate} from 'cpd-rules';
import {View} from 'react-native';
import {DividedList, ListRow, Text, useAnnouncement} from '../components';
import {useToday} from '../services/useToday';
import {formatHours} from '../strings/format';
import {onboardingStrings} from '../strings/onboarding';
import {settingsStrings} from '../strings/settings';
import {useUser} from '../sync';
import {createStylesHook, radii, spacing} from '../theme';
import {listRequirementChanges} from './requirementChanges';

const strings = settingsStrings.profile;

function describeRequirement(requirement) {
  if (requirement.requiredHours === 0) {
    return strings.notRegistered;
  }
  return requirement.isProRated ? onboardingStrings.cycle.estimateTitle(requirement) : strings.fullHours;
}

function CycleRow({cycle, previous, next}) {
  const styles = useStyles();
  const hours = (
    <View style={styles.hours}>
      <Text variant="section" color="primary">
        {formatHours(next.requiredHours)}
      </Text>
      {previous && (
        <Text variant="caption" color="textSecondary">
          {strings.previousHours(previous.requiredHours)}
        </Text>
      )}
    </View>
  );
  return <ListRow accessible title={strings.cycle(cycle)} subtitle={describeRequirement(next)} trailing={hours} />;
}

/** Shows every cycle whose hours `firstRegistrationDate` would change, or else the current cycle's hours. */
export function RequiredHoursCard({firstRegistrationDate}) {
  const styles = useStyles();
  const user = useUser();
  const today = useToday();
  const changes = listRequirementChanges(user, firstRegistrationDate, today);
  const hasChanges = changes.length > 0;
  const cycle = getCycleForDate(today, user.profession);
  const rows = hasChanges ? changes : [{cycle, next: calculateRequiredHours(cycle, {...user, firstRegistrationDate})}];
  useAnnouncement(hasChanges ? strings.newRequiredHours : null);

  return (
    <View style={styles.card}>
      <Text role="heading" variant="label" color="primary">
        {hasChanges ? strings.newRequiredHours : strings.requiredHours}
      </Text>
      <DividedList>
        {rows.map(row => (
          <CycleRow key={row.cycle.startDate} {...row} />
        ))}
      </DividedList>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  hours: {alignItems: 'flex-end'},
}));
