import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import type { Option } from '@/components/controls/option';
import { ToggleChip } from '@/components/controls/ToggleChip';

interface ChipSelectProps {
  options: Option<string>[];
  selectedValues: string[];
  onChange(selectedValues: string[]): void;
  /** A button after the last chip that adds an option. */
  addButton?: { label: string; onPress(): void };
}

/** A multi-select of wrapping chips. */
export function ChipSelect({
  options,
  selectedValues,
  onChange,
  addButton,
}: ChipSelectProps): ReactNode {
  function toggleValue(value: string): void {
    const otherValues = selectedValues.filter((selectedValue) => selectedValue !== value);
    onChange(selectedValues.includes(value) ? otherValues : [...otherValues, value]);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {options.map(({ value, label }) => (
        <ToggleChip
          key={value}
          role="checkbox"
          label={label}
          isChecked={selectedValues.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
      {addButton && (
        <Button
          {...addButton}
          variant="link"
          icon={Add01Icon}
          className="border border-dashed border-outline px-3"
        />
      )}
    </View>
  );
}
