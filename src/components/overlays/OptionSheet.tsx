import type { ReactNode } from 'react';

import type { SingleSelectProps } from '@/components/controls/option';
import { DividedList } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';

import { Sheet } from './Sheet';

/** A sheet that selects one of `options` and closes. */
export function OptionSheet<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  onClose,
}: SingleSelectProps<Value> & { onClose(): void }): ReactNode {
  return (
    <Sheet title={label} onClose={onClose}>
      <DividedList role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            label={option.label}
            isChecked={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
