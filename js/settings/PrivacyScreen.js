import {StyleSheet, View} from 'react-native';
import {Card, Header, IconTile, Screen, Text} from '../components';
import {useServices} from '../services/ServicesContext';
import {privacyStrings} from '../strings/privacy';
import {spacing} from '../theme';

export function PrivacyScreen() {
  const {crashReporter} = useServices();
  const sections = privacyStrings.sections.filter(section => crashReporter.isAvailable || !section.needsCrashReporter);
  return (
    <Screen header={<Header title={privacyStrings.title} />}>
      <Text style={styles.summary}>{privacyStrings.summary}</Text>
      {sections.map(({icon, title, text}) => (
        <Card key={title} style={styles.card}>
          <View style={styles.heading}>
            <IconTile icon={icon} size={36} isRound />
            <Text role="heading" variant="figure" style={styles.title}>
              {title}
            </Text>
          </View>
          <Text variant="secondary" color="textSecondary">
            {text}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {marginBottom: spacing.xs, paddingHorizontal: spacing.xs},
  card: {gap: spacing.sm},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
});
