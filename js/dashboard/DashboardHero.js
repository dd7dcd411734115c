import {useNavigation} from '@react-navigation/native';
import {useWindowDimensions, View} from 'react-native';
import {Icon, IconButton, Text} from '../components';
import {dashboardStrings} from '../strings/dashboard';
import {formatDateRange, formatHours} from '../strings/format';
import {useUser} from '../sync';
import {createStylesHook, radii, sizes, spacing} from '../theme';
import {ProgressRing} from './ProgressRing';

function Figure({value, caption, color = 'heroText'}) {
  return (
    <View accessible>
      <Text variant="headline" color={color}>
        {value}
      </Text>
      <Text variant="secondary" color="heroTextSecondary">
        {caption}
      </Text>
    </View>
  );
}

function Figures({progress}) {
  const styles = useStyles();
  const {status, effectiveOutstandingHours, outstandingHours, daysLeft, monthlyPaceHours} = progress;
  const isClinicalShortfall = effectiveOutstandingHours > outstandingHours;
  return (
    <>
      {status === 'hours_met' ? (
        <Figure value={dashboardStrings.hoursMet} caption={dashboardStrings.hoursMetCaption} color="heroAccent" />
      ) : (
        <Figure
          value={formatHours(effectiveOutstandingHours)}
          caption={isClinicalShortfall ? dashboardStrings.clinicalOutstanding : dashboardStrings.outstanding}
        />
      )}
      <Figure value={dashboardStrings.daysLeft(daysLeft)} caption={dashboardStrings.daysLeftCaption(daysLeft)} />
      {monthlyPaceHours > 0 && (
        <View style={styles.pace}>
          <Icon name="trending-up" size={14} color="heroAccent" />
          <Text variant="chip" color="heroText" style={styles.shrinking}>
            {dashboardStrings.pace(monthlyPaceHours)}
          </Text>
        </View>
      )}
    </>
  );
}

/** Shows `placeholder` in place of the figures while `progress` is undefined. */
export function DashboardHero({cycle, progress, placeholder}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const user = useUser();
  const isNarrow = useWindowDimensions().width < sizes.narrowWindow;

  return (
    <View style={styles.hero}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text role="heading" variant="headline" color="heroText" numberOfLines={1}>
            {dashboardStrings.greeting(user.fullName)}
          </Text>
          <Text variant="secondary" color="heroTextSecondary">
            {formatDateRange(cycle)}
          </Text>
        </View>
        <IconButton
          icon="cog-outline"
          label={dashboardStrings.settings}
          color="heroText"
          containerColor="heroContainer"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <View style={[styles.progressRow, isNarrow && styles.narrowProgressRow]}>
        <ProgressRing progress={progress} size={isNarrow ? 118 : 148} />
        <View style={styles.figures}>
          {progress ? <Figures progress={progress} /> : <Text color="heroTextSecondary">{placeholder}</Text>}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  hero: {gap: 14, paddingTop: spacing.xs},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titles: {flex: 1},
  progressRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xl},
  narrowProgressRow: {gap: spacing.md},
  figures: {flex: 1, alignItems: 'flex-start', gap: 6},
  shrinking: {flexShrink: 1},
  pace: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.heroContainer,
  },
}));
