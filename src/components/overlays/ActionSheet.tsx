import type { ReactNode } from 'react';

import type { IconData } from '@/components/Icon';
import { DividedList } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';

import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconData;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose(): void;
}

/** A menu. It closes before the chosen action runs. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <DividedList>
        {actions.map(({ onPress, ...action }) => (
          <ListRow
            key={action.label}
            {...action}
            hasChevron={false}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
