import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Pressable } from '@/components/controls/Pressable';
import { Icon } from '@/components/Icon';
import { OptionSheet } from '@/components/overlays/OptionSheet';
import { Text } from '@/components/Text';
import type { Shelf } from '@/domain/shelf';
import { useLocalization } from '@/i18n/LocalizationProvider';

interface ShelfFilterProps {
  shelves: Shelf[];
  activeShelf: Shelf | undefined;
  onChange(shelfId: string | undefined): void;
}

export function ShelfFilter({ shelves, activeShelf, onChange }: ShelfFilterProps): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useLocalization();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const shelfName = activeShelf?.name ?? t('library.allShelves');
  const color = activeShelf ? 'brandText' : 'textSecondary';

  return (
    <View className="max-w-full flex-row items-center">
      <Pressable
        label={formatList([t('library.filterByShelf'), shelfName])}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-11 min-w-11 shrink flex-row items-center gap-1"
      >
        <Text
          variant="caption"
          font={activeShelf ? 'strong' : 'regular'}
          color={color}
          className="shrink"
        >
          {shelfName}
        </Text>
        <Icon icon={ArrowDown01Icon} size={18} color={color} />
      </Pressable>
      {activeShelf && (
        <IconButton
          label={t('library.clearShelfFilter')}
          icon={Cancel01Icon}
          size={16}
          color="textSecondary"
          onPress={() => onChange(undefined)}
        />
      )}
      {isSheetOpen && (
        <OptionSheet
          label={t('library.filterByShelf')}
          options={[
            { value: null, label: t('library.allShelves') },
            ...shelves.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={activeShelf?.id ?? null}
          onChange={(shelfId) => onChange(shelfId ?? undefined)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
