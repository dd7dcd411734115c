import {StyleSheet, View} from 'react-native';
import {AnimatedCircularProgress} from 'react-native-circular-progress';
import {Text, useAnimationDuration} from '../components';
import {dashboardStrings} from '../strings/dashboard';
import {formatNumber} from '../strings/format';
import {useTheme} from '../theme';

const STROKE_WIDTH = 13;
const DIGIT_WIDTH_EM = 0.62;

/** Prints the logged total and fills by the hours that count. Without `progress` it is an empty track. */
export function ProgressRing({progress, size}) {
  const {colors} = useTheme();
  const duration = useAnimationDuration(700);
  const fill = progress ? Math.min(100, (progress.countedHours / progress.requiredHours) * 100) : 0;
  const total = progress ? formatNumber(progress.totalHours) : '';
  const fontSize = Math.min(size / 4, (size - 2 * STROKE_WIDTH) / (total.length * DIGIT_WIDTH_EM));

  return (
    <View
      accessible={Boolean(progress)}
      role={progress && 'img'}
      aria-label={progress && dashboardStrings.ringLabel(progress)}>
      <AnimatedCircularProgress
        size={size}
        width={STROKE_WIDTH}
        fill={fill}
        prefill={fill}
        duration={duration}
        rotation={0}
        lineCap="round"
        tintColor={colors.heroAccent}
        backgroundColor={colors.heroContainer}
      />
      {progress && (
        <View style={styles.center}>
          <Text
            variant="display"
            color="heroText"
            maxFontSizeMultiplier={1}
            style={{fontSize, lineHeight: fontSize + 6}}>
            {total}
          </Text>
          <Text variant="secondary" color="heroTextSecondary" maxFontSizeMultiplier={1.15}>
            {dashboardStrings.ringCaption(progress.requiredHours)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  center: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, alignItems: 'center', justifyContent: 'center'},
});
