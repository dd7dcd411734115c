import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook, radii, spacing} from '../theme';
import {Modal} from './Modal';
import {Text} from './Text';

/**
 * A bottom sheet. The backdrop and Android's back button call `onDismiss`. It is not a native modal, so a system
 * picker can open while it closes. `children` render in a portal, outside the calling screen's route and form contexts.
 */
export function Sheet({isVisible, title, label = title, message, onDismiss, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      isVisible={isVisible}
      onDismiss={onDismiss}

      style={styles.wrapper}
      contentStyle={styles.container}>
      <View role="dialog" aria-modal aria-label={label} style={styles.sheet}>
        <ScrollView contentContainerStyle={[styles.content, {paddingBottom: spacing.lg + insets.bottom}]}>
          {title ? (
            <Text role="heading" variant="headline">
              {title}
            </Text>
          ) : null}
          {message ? <Text color="textSecondary">{message}</Text> : null}
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  wrapper: {justifyContent: 'flex-end', marginBottom: 0, paddingTop: spacing.xxl},
  container: {borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: {gap: spacing.md, paddingHorizontal: 20, paddingTop: spacing.xl},
}));
