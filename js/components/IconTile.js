import {StyleSheet, View} from 'react-native';
import {radii, useTheme} from '../theme';
import {Icon} from './Icon';

/** An icon on a tinted rounded square, or on a circle when `isRound`. */
export function IconTile({icon, tone = 'primary', size = 44, isRound = false}) {
  const {tones} = useTheme();
  const shapeStyle = {width: size, height: size, borderRadius: isRound ? radii.pill : radii.field};
  return (
    <View style={[styles.tile, shapeStyle, {backgroundColor: tones[tone].container}]}>
      <Icon name={icon} size={Math.max(20, size / 2)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
