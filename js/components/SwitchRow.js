import {useEffect, useState} from 'react';
import {Animated, View} from 'react-native';
import {createStylesHook, radii} from '../theme';
import {ListRow} from './ListRow';
import {useAnimationDuration} from './useAnimationDuration';

const TRACK = {width: 48, height: 28, padding: 3};
const SLIDE_DURATION_MS = 150;

function SwitchIndicator({isOn}) {
  const styles = useStyles();
  const duration = useAnimationDuration(SLIDE_DURATION_MS);
  const offset = isOn ? TRACK.width - TRACK.height : 0;
  const [translateX] = useState(() => new Animated.Value(offset));

  useEffect(() => {
    Animated.timing(translateX, {toValue: offset, duration, useNativeDriver: false}).start();
  }, [translateX, offset, duration]);

  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, {transform: [{translateX}]}]} />
    </View>
  );
}

/** A `ListRow` that is one switch: the whole row is its touch target and its accessible element. */
export function SwitchRow({value, onValueChange, ...rowProps}) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      trailing={<SwitchIndicator isOn={value} />}
      onPress={() => onValueChange(!value)}
      {...rowProps}
    />
  );
}

const useStyles = createStylesHook(({colors}) => ({
  track: {...TRACK, borderRadius: radii.pill, backgroundColor: colors.outline},
  activeTrack: {backgroundColor: colors.primary},
  thumb: {
    width: TRACK.height - 2 * TRACK.padding,
    height: TRACK.height - 2 * TRACK.padding,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
