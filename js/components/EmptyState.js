import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import {IconTile} from './IconTile';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

/**
 * The empty, no-results and error states: an icon, a title, one sentence, and buttons as `children`.
 * It fills and centres in its parent, unless `isCompact`, which suits a card or a sheet.
 */
export function EmptyState({icon, tone = 'primary', title, message, isCompact = false, children}) {
  useAnnouncement(tone === 'primary' ? null : title);
  return (
    <View style={[styles.container, !isCompact && styles.fullContainer]}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 56 : 104} isRound />
      <View style={styles.texts}>
        <Text role="heading" variant={isCompact ? 'section' : 'headline'} isCentered>
          {title}
        </Text>
        <Text variant={isCompact ? 'secondary' : 'body'} color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: spacing.md},
  fullContainer: {flexGrow: 1, justifyContent: 'center', gap: 20, padding: spacing.lg},
  texts: {width: '100%', maxWidth: 310, gap: spacing.sm},
  actions: {alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.xs},
});
