import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {FormIntroduction} from '../auth/FormIntroduction';
import {FormScreen, IconButton, Text} from '../components';
import {commonStrings} from '../strings/common';
import {onboardingStrings} from '../strings/onboarding';
import {createStylesHook, radii, spacing} from '../theme';

const STEP_NUMBERS = [1, 2, 3];

function StepHeader({stepNumber, onBack}) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label={commonStrings.back} onPress={onBack ?? navigation.goBack} />
      {STEP_NUMBERS.map(number => (
        <View key={number} style={[styles.segment, number <= stepNumber && styles.reachedSegment]} />
      ))}
      <Text variant="secondary" color="textSecondary" style={styles.count}>
        {onboardingStrings.step(stepNumber, STEP_NUMBERS.length)}
      </Text>
    </View>
  );
}

/** The frame of an onboarding step. Other props go to `FormScreen`. */
export function StepScreen({stepNumber, title, subtitle, onBack, children, ...props}) {
  return (
    <FormScreen header={<StepHeader stepNumber={stepNumber} onBack={onBack} />} {...props}>
      <FormIntroduction title={title} subtitle={subtitle} />
      {children}
    </FormScreen>
  );
}

const useStyles = createStylesHook(({colors, tones}) => ({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  segment: {flex: 1, height: 6, marginRight: 6, borderRadius: radii.pill, backgroundColor: colors.divider},
  reachedSegment: {backgroundColor: tones.primary.bar},
  count: {marginLeft: 6},
}));
