import {useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {createStylesHook, sizes, spacing, typography} from '../../theme';
import {TextInput} from '../TextInput';
import {useFieldScroller} from '../useFieldScrolling';
import {Field} from './Field';
import {InputBox} from './InputBox';

/**
 * A text input bound to the react-hook-form field `name`. `trailing` renders inside the outline; `before` and `after`
 * render beside it, and `children` below it. Other props go to `TextInput`.
 */
export function TextField({
  control,
  name,
  label,
  isOptional,
  hint,
  hintTone,
  trailing,
  before,
  after,
  inputStyle,
  onFocus,
  onBlur,
  children,
  ...inputProps
}) {
  const styles = useStyles();
  const {field, fieldState} = useController({control, name});
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef(null);
  const scroller = useFieldScroller();
  const error = fieldState.error?.message;

  const handleFocus = () => {
    setIsFocused(true);
    scroller?.setFocusedField(fieldRef.current);
    onFocus?.();
  };
  const handleBlur = () => {
    setIsFocused(false);
    scroller?.setFocusedField(null);
    field.onBlur();
    onBlur?.();
  };

  return (
    <Field ref={fieldRef} label={label} isOptional={isOptional} hint={hint} hintTone={hintTone} error={error}>
      <View style={styles.row}>
        {before}
        <InputBox isFocused={isFocused} hasError={Boolean(error)} isReadOnly={inputProps.readOnly} style={styles.box}>
          <TextInput
            ref={field.ref}
            aria-label={label}
            accessibilityHint={error ?? hint}
            value={field.value}
            onChangeText={field.onChange}
            onFocus={handleFocus}
            onBlur={handleBlur}
            style={[styles.input, inputProps.multiline && styles.multilineInput, inputStyle]}
            {...inputProps}
          />
          {trailing && <View style={styles.trailing}>{trailing}</View>}
        </InputBox>
        {after}
      </View>
      {children}
    </Field>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  box: {flex: 1},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multilineInput: {minHeight: 104, maxHeight: 180, paddingTop: 13, paddingBottom: 13, textAlignVertical: 'top'},
  trailing: {minWidth: sizes.touchTarget, alignItems: 'center'},
}));
