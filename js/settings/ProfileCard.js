import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Card, Icon, Text, Touchable} from '../components';
import {getDivisionLabel} from '../strings/labels';
import {getInitials} from '../strings/personName';
import {settingsStrings} from '../strings/settings';
import {useUser} from '../sync';
import {createStylesHook, radii, spacing} from '../theme';

export function ProfileCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const {fullName, division, registrationNo} = useUser();
  const registration = `${getDivisionLabel(division)} · ${registrationNo}`;
  return (
    <Touchable
      aria-label={`${settingsStrings.profile.title}: ${fullName}, ${registration}`}
      onPress={() => navigation.navigate('EditProfile')}>
      <Card style={styles.card}>
        <View style={styles.avatar}>
          <Text variant="section" color="heroText" maxFontSizeMultiplier={1.2}>
            {getInitials(fullName)}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text variant="section" numberOfLines={2}>
            {fullName}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {registration}
          </Text>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.hero,
  },
  texts: {flex: 1},
}));
