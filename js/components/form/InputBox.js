import {View} from 'react-native';
import {createStylesHook, radii, sizes} from '../../theme';

/** The outline around an input. Its padding shrinks as its border thickens, so the content does not move. */
export function InputBox({isFocused, hasError, isReadOnly, style, children}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        isReadOnly && styles.readOnly,
        (isFocused || hasError) && styles.emphasized,
        hasError && styles.error,
        style,
      ]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  readOnly: {borderColor: colors.divider, backgroundColor: colors.background},
  emphasized: {padding: 0, borderWidth: 2, borderColor: colors.primary},
  error: {borderColor: colors.error},
}));
