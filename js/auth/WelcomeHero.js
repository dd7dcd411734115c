import {StyleSheet, View} from 'react-native';
import {Logo, Text} from '../components';
import {authStrings} from '../strings/auth';
import {commonStrings} from '../strings/common';
import {radii, spacing} from '../theme';

/** How far the form's sheet reaches into the hero: enough to cover the hero's own rounded corners. */
export const SHEET_OVERLAP = 2 * radii.sheet;

/** `isCompact` leaves out the headline, so that a short phone shows the whole form. */
export function WelcomeHero({isCompact}) {
  return (
    <View style={isCompact ? styles.compactHero : styles.hero}>
      <View style={styles.brand}>
        <Logo size={isCompact ? 44 : 56} />
        <View style={styles.name}>
          <Text role="heading" variant={isCompact ? 'title' : 'display'} color="heroText">
            {commonStrings.appName}
          </Text>
          {isCompact && (
            <Text variant="secondary" color="heroTextSecondary">
              {authStrings.welcome.compactTagline}
            </Text>
          )}
        </View>
      </View>
      {!isCompact && (
        <>
          <Text variant="title" color="heroText" style={styles.headline}>
            {authStrings.welcome.headline}
          </Text>
          <Text color="heroTextSecondary">{authStrings.welcome.tagline}</Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {gap: spacing.sm, paddingHorizontal: spacing.xs, paddingTop: spacing.xxl, paddingBottom: SHEET_OVERLAP + 12},
  compactHero: {paddingTop: spacing.md, paddingBottom: SHEET_OVERLAP - 4},
  brand: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  name: {flex: 1},
  headline: {marginTop: spacing.lg},
});
