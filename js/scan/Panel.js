import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook, radii, spacing} from '../theme';

/** The sheet over the lower part of the viewfinder. `children` scroll when they do not fit; `footer` stays in view. */
export function Panel({footer, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, {paddingBottom: spacing.xs + insets.bottom}]}>
      <ScrollView contentContainerStyle={[styles.content, !footer && styles.lastContent]}>{children}</ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: {gap: spacing.sm, paddingHorizontal: 20, paddingTop: spacing.xl, paddingBottom: spacing.xs},
  lastContent: {paddingBottom: spacing.md},
  footer: {gap: spacing.xs, paddingHorizontal: 20, paddingTop: spacing.sm},
}));
