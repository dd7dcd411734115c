import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {commonStrings} from '../strings/common';
import {sizes, spacing} from '../theme';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** The header of a stack screen: Back (or Close when `isModal`), a title, and `IconButton` actions as `children`. */
export function Header({title, isModal = false, color = 'text', onBack, children}) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={isModal ? commonStrings.close : commonStrings.back}
        color={color}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.filling}>
        {title ? (
          <Text role="heading" variant="section" color={color} numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** The header of a tab: a large title, with a count or a control as `children`. */
export function TabHeader({title, children}) {
  return (
    <View style={styles.tabHeader}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The title above a card, with a text link (`actionLabel` and `onAction`) or a `detail` such as a count. */
export function SectionHeader({title, detail, actionLabel, onAction}) {
  return (
    <View style={styles.sectionHeader}>
      <Text role="heading" variant="section" style={styles.filling}>
        {title}
      </Text>
      {detail ? (
        <Text variant="secondary" color="textSecondary">
          {detail}
        </Text>
      ) : null}
      {onAction && (
        <Touchable onPress={() => onAction()} style={styles.sectionAction}>
          <Text variant="label" color="primary">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filling: {flex: 1},
  header: {minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs},
  tabHeader: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingLeft: 20,
    paddingRight: spacing.lg,
  },
  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  sectionAction: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: -spacing.md,
  },
});
