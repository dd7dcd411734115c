import {StyleSheet} from 'react-native';
import {spacing} from '../theme';
import {Card} from './Card';
import {Text} from './Text';

/** A card with a heading and a paragraph. It renders nothing when `text` is empty. */
export function TextCard({title, text}) {
  return text ? (
    <Card style={styles.card}>
      <Text role="heading" variant="rowTitle">
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary" selectable>
        {text}
      </Text>
    </Card>
  ) : null;
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs},
});
