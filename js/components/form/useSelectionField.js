import {useImperativeHandle, useRef} from 'react';
import {useController} from 'react-hook-form';
import {useFieldScroller} from '../useFieldScrolling';

/** `useController` for a control that takes no keyboard focus: when the form focuses it, it scrolls into view. */
export function useSelectionField({control, name}) {
  const {field, fieldState} = useController({control, name});
  const fieldRef = useRef(null);
  const scroller = useFieldScroller();
  useImperativeHandle(field.ref, () => ({focus: () => scroller?.scrollToField(fieldRef.current)}), [scroller]);

  const selectValue = value => {
    field.onChange(value);
    field.onBlur();
  };
  return {fieldRef, value: field.value, error: fieldState.error?.message, selectValue};
}
