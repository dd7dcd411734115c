import {useState} from 'react';
import {OptionSheet} from '../OptionSheet';
import {Field} from './Field';
import {PickerButton} from './PickerButton';
import {useSelectionField} from './useSelectionField';

/** A field that selects one of many `options` (`[{value, label}]`) in a sheet. */
export function SelectField({control, name, label, placeholder, options, ...fieldProps}) {
  const {fieldRef, value, error, selectValue} = useSelectionField({control, name});
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field ref={fieldRef} label={label} error={error} {...fieldProps}>
      <PickerButton
        label={label}
        text={options.find(option => option.value === value)?.label}
        placeholder={placeholder}
        icon="chevron-down"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={selectValue}
        onDismiss={() => setIsOpen(false)}
      />
    </Field>
  );
}
