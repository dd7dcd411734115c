import {useState} from 'react';
import {Chip} from './Chip';
import {OptionSheet} from './OptionSheet';

/** A chip that opens an `OptionSheet`, for a filter or a cycle. It shows `label`, and the sheet shows `title`. */
export function DropdownChip({label, title, isSelected, options, value, onSelect}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={label}
        aria-label={label === title ? title : `${title}: ${label}`}
        hasDropdown
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={options}
        value={value}
        onSelect={onSelect}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
