import MinusSignIcon from '@hugeicons/core-free-icons/MinusSignIcon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';

interface SelectionMarkProps {
  /** Undefined hides the mark. */
  isSelected: boolean | 'mixed' | undefined;
  className?: string;
}

export function SelectionMark({ isSelected, className }: SelectionMarkProps): ReactNode {
  if (isSelected === undefined) return null;
  return (
    <View
      className={clsx(
        'size-6 items-center justify-center rounded-full border-[1.5px]',
        isSelected ? 'border-onBrand bg-brand' : 'border-outline bg-card',
        className,
      )}
    >
      {isSelected && (
        <Icon
          icon={isSelected === 'mixed' ? MinusSignIcon : Tick02Icon}
          size={17}
          color="onBrand"
        />
      )}
    </View>
  );
}
