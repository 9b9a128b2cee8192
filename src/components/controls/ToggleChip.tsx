import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

import { Pressable } from './Pressable';

interface ToggleChipProps {
  label: string;
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress(): void;
}

export function ToggleChip({ label, role, isChecked, onPress }: ToggleChipProps): ReactNode {
  return (
    <Pressable
      role={role}
      label={label}
      aria-checked={isChecked}
      onPress={onPress}
      className={clsx(
        'min-h-11 min-w-11 max-w-full flex-row items-center gap-1.5 rounded-control border px-3 py-1',
        isChecked ? 'border-brandText bg-brandTint' : 'border-divider bg-card',
      )}
    >
      {isChecked && <Icon icon={Tick02Icon} size={16} color="brandText" />}
      <Text variant="caption" color={isChecked ? 'brandText' : 'text'} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
