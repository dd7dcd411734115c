import {useEffect, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {radii, useTheme} from '../theme';
import {useAnimationDuration} from './useAnimationDuration';

/** A bar that animates to `fraction` (0 to 1). `label` is its text equivalent; `tone` must have a bar colour. */
export function ProgressBar({fraction, label, tone = 'primary', height = 10}) {
  const {colors, tones} = useTheme();
  const percentage = Math.min(100, Math.max(0, fraction * 100));
  const [animatedPercentage] = useState(() => new Animated.Value(percentage));
  const duration = useAnimationDuration(500);

  useEffect(() => {
    const animation = Animated.timing(animatedPercentage, {toValue: percentage, duration, useNativeDriver: false});
    animation.start();
    return () => animation.stop();
  }, [animatedPercentage, duration, percentage]);

  const width = animatedPercentage.interpolate({inputRange: [0, 100], outputRange: ['0%', '100%']});
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percentage)}
      style={[styles.track, {height, backgroundColor: colors.divider}]}>
      <Animated.View style={[styles.fill, {width, backgroundColor: tones[tone].bar}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {borderRadius: radii.pill, overflow: 'hidden'},
  fill: {height: '100%', borderRadius: radii.pill},
});
