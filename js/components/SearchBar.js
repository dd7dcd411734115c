import {View} from 'react-native';
import {commonStrings} from '../strings/common';
import {createStylesHook, radii, sizes, spacing, typography} from '../theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {TextInput} from './TextInput';

export function SearchBar({value, placeholder, onChangeText}) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={commonStrings.clearSearch}
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
