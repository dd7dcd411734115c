import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Button, Card, EmptyState, Header, Screen, Skeleton, SkeletonList} from '../components';
import {commonStrings} from '../strings/common';
import {courseStrings} from '../strings/courses';
import {createStylesHook, radii, spacing} from '../theme';
import {LoadFailure} from './LoadFailure';

const HERO_LINE_SIZES = [
  {width: 88, height: 24},
  {width: '80%', height: 28},
  {width: '50%', height: 16},
];

function CourseSkeletonScreen() {
  const styles = useStyles();
  const hero = (
    <View style={styles.lines}>
      {HERO_LINE_SIZES.map(size => (
        <View key={size.width} style={[styles.heroLine, size]} />
      ))}
    </View>
  );
  return (
    <Screen header={<Header color="heroText" />} hero={hero}>
      <SkeletonList rowCount={3} />
      <Card style={styles.lines}>
        <Skeleton width="45%" height={16} />
        <Skeleton height={12} />
        <Skeleton width="70%" height={12} />
      </Card>
    </Screen>
  );
}

/** Stands in for Course Detail while the course loads, after a `failure`, and when it `isNotFound`. */
export function MissingCourseScreen({isNotFound, failure, onRetry}) {
  const navigation = useNavigation();
  if (!isNotFound && !failure) {
    return <CourseSkeletonScreen />;
  }
  return (
    <Screen header={<Header />}>
      {isNotFound ? (
        <EmptyState icon="calendar-remove-outline" tone="warning" {...courseStrings.withdrawn}>
          <Button label={commonStrings.back} variant="tonal" onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <LoadFailure failure={failure} title={courseStrings.detailFailedTitle} onRetry={onRetry} />
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  lines: {gap: spacing.md},
  heroLine: {borderRadius: radii.pill, backgroundColor: colors.heroTextSecondary, opacity: 0.2},
}));
