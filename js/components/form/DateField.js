import {useState} from 'react';
import {useServices} from '../../services/ServicesContext';
import {useToday} from '../../services/useToday';
import {commonStrings} from '../../strings/common';
import {formatDate} from '../../strings/format';
import {Field} from './Field';
import {PickerButton} from './PickerButton';
import {useSelectionField} from './useSelectionField';

/**
 * A YYYY-MM-DD field that opens the system's date picker. `onChange(date, previousDate)` follows a selection.
 * `isErrorHidden` leaves the message to the parent, for two fields that share a line.
 */
export function DateField({
  control,
  name,
  label,
  minimumDate,
  maximumDate,
  isReadOnly,
  isErrorHidden = false,
  onChange,
  ...fieldProps
}) {
  const {DatePicker} = useServices().datePicker;
  const today = useToday();
  const {fieldRef, value, error, selectValue} = useSelectionField({control, name});
  const [isOpen, setIsOpen] = useState(false);

  const handleConfirm = date => {
    setIsOpen(false);
    selectValue(date);
    onChange?.(date, value);
  };

  return (
    <Field ref={fieldRef} label={label} error={isErrorHidden ? null : error} {...fieldProps}>
      <PickerButton
        label={label}
        text={value && formatDate(value)}
        placeholder={commonStrings.chooseDate}
        icon="calendar-blank-outline"
        error={error}
        isReadOnly={isReadOnly}
        onPress={() => setIsOpen(true)}
      />
      <DatePicker
        isVisible={isOpen}
        value={value || (maximumDate && maximumDate < today ? maximumDate : today)}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onConfirm={handleConfirm}
        onCancel={() => setIsOpen(false)}
      />
    </Field>
  );
}
