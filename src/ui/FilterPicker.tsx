import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';

import { Button } from './Button';
import { List } from './List';
import { RadioRow } from './RadioRow';
import { Sheet } from './Sheet';

interface FilterPickerProps<Value> {
  title: string;
  /** The label of the option that removes the filter. */
  unfilteredLabel: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value | undefined) => void;
}

export function FilterPicker<Value>({
  title,
  unfilteredLabel,
  options,
  selectedValue,
  onSelect,
}: FilterPickerProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel =
    options.find(({ value }) => value === selectedValue)?.label ?? unfilteredLabel;

  function selectValue(value: Value | undefined): void {
    setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      <Button
        variant="secondary"
        label={selectedLabel}
        accessibleName={`${title}: ${selectedLabel}`}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <List>
            {[{ value: undefined, label: unfilteredLabel }, ...options].map(({ value, label }) => (
              <RadioRow
                key={label}
                title={label}
                isSelected={value === selectedValue}
                onSelect={() => selectValue(value)}
              />
            ))}
          </List>
          <Button variant="secondary" label="Cancel" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
