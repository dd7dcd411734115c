import {StyleSheet, View} from 'react-native';
import {Text} from '../components';

export function FormIntroduction({title, subtitle}) {
  return (
    <View style={styles.texts}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: {gap: 6},
});
