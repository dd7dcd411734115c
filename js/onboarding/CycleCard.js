import {countDaysBetween} from 'cpd-rules';
import {View} from 'react-native';
import {Text} from '../components';
import {formatDate, formatNumber} from '../strings/format';
import {onboardingStrings} from '../strings/onboarding';
import {createStylesHook, radii, spacing} from '../theme';

const strings = onboardingStrings.cycle;

function Timeline({cycle, today}) {
  const styles = useStyles();
  const elapsedDays = countDaysBetween(cycle.startDate, today);
  const daysLeft = countDaysBetween(today, cycle.endDate);
  const elapsedStyle = {flex: elapsedDays};
  const remainingStyle = {flex: daysLeft};
  return (
    <View accessible role="img" aria-label={strings.timeline(cycle, daysLeft)} style={styles.timeline}>
      <View style={styles.row}>
        <View style={elapsedStyle} />
        <View style={styles.todayMarker}>
          <Text variant="chip" color="hero">
            {strings.today}
          </Text>
        </View>
        <View style={remainingStyle} />
      </View>
      <View style={[styles.row, styles.track]}>
        <View style={[styles.elapsed, elapsedStyle]} />
        <View style={remainingStyle} />
      </View>
      <View style={styles.dates}>
        {[cycle.startDate, cycle.endDate].map(date => (
          <Text key={date} variant="caption" color="heroTextSecondary" maxFontSizeMultiplier={1.5}>
            {formatDate(date)}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** The required hours of `cycle`, and today's position in it. */
export function CycleCard({cycle, requirement, today}) {
  const styles = useStyles();
  const {requiredHours, isProRated} = requirement;
  return (
    <View style={styles.card}>
      <View accessible style={styles.hoursLine}>
        <Text variant="display" color="heroText" style={styles.hours}>
          {formatNumber(requiredHours)}
        </Text>
        <Text variant="section" color="heroText">
          {strings.hoursUnit(requiredHours)}
        </Text>
      </View>
      <Text color="heroTextSecondary">
        {isProRated ? strings.estimatedBy(cycle.endDate) : strings.requiredBy(cycle.endDate)}
      </Text>
      <Timeline cycle={cycle} today={today} />
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  card: {padding: 22, borderRadius: radii.sheet, backgroundColor: colors.hero},
  hoursLine: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
  hours: {fontSize: 56, lineHeight: 62},
  timeline: {gap: spacing.sm, marginTop: spacing.md},
  row: {flexDirection: 'row'},
  todayMarker: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.heroText,
  },
  track: {height: 10, borderRadius: radii.pill, backgroundColor: colors.heroContainer},
  elapsed: {minWidth: 10, borderRadius: radii.pill, backgroundColor: colors.heroAccent},
  dates: {flexDirection: 'row', justifyContent: 'space-between'},
}));
