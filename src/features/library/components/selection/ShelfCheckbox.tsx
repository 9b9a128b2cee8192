import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pressable } from '@/components/controls/Pressable';
import { Text } from '@/components/Text';
import type { ShelfMembership } from '@/database/shelfReads';

import { SelectionMark } from '../books/SelectionMark';

interface ShelfCheckboxProps {
  membership: ShelfMembership;
  selectedCount: number;
  onPress(): void;
}

/** Checked if the shelf holds every selected book, and mixed if it holds some. */
export function ShelfCheckbox({
  membership: { name, memberCount },
  selectedCount,
  onPress,
}: ShelfCheckboxProps): ReactNode {
  const { t } = useTranslation();
  const isChecked = memberCount === selectedCount;
  const isMixed = memberCount > 0 && !isChecked;
  const checkedState = isMixed ? 'mixed' : isChecked;

  return (
    <Pressable
      role="checkbox"
      label={name}
      aria-checked={checkedState}
      onPress={onPress}
      className="min-h-[50px] flex-row items-center gap-2.5 py-2 active:opacity-70"
    >
      <SelectionMark isSelected={checkedState} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text font={isChecked ? 'strong' : 'regular'} className="shrink">
          {name}
        </Text>
        {isMixed && (
          <Text variant="caption" color="textSecondary">
            {t('selection.partlyOnShelf', { memberCount, selectedCount })}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
