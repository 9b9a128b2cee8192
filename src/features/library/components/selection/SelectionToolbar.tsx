import Bookmark02Icon from '@hugeicons/core-free-icons/Bookmark02Icon';
import Bookshelf01Icon from '@hugeicons/core-free-icons/Bookshelf01Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pressable } from '@/components/controls/Pressable';
import { useExclusiveAction } from '@/components/controls/useExclusiveAction';
import { Icon, type IconData } from '@/components/Icon';
import { useTabBarInset } from '@/components/layout/useTabBarInset';
import { Text } from '@/components/Text';
import { SHADOWS } from '@/themes/themes';

import { useBulkDelete } from '../../hooks/useBulkDelete';
import { useBulkStatusChange } from '../../hooks/useBulkStatusChange';

import { BulkShelvesSheet } from './BulkShelvesSheet';
import { BulkStatusSheet } from './BulkStatusSheet';

interface ToolbarButtonProps {
  label: string;
  icon: IconData;
  onPress: () => unknown;
}

function ToolbarButton({ label, icon, onPress }: ToolbarButtonProps): ReactNode {
  const { runAction } = useExclusiveAction(onPress);
  return (
    <Pressable
      label={label}
      onPress={() => void runAction()}
      className="min-h-14 flex-1 items-center justify-center gap-0.5 p-1 active:opacity-70"
    >
      <Icon icon={icon} color="onBrand" />
      <Text variant="tabLabel" font="strong" color="onBrand" align="center">
        {label}
      </Text>
    </Pressable>
  );
}

interface SelectionToolbarProps {
  bookIds: string[];
  /** Called after an action has changed the books. */
  onComplete(): void;
}

export function SelectionToolbar({ bookIds, onComplete }: SelectionToolbarProps): ReactNode {
  const { t } = useTranslation();
  const bottom = useTabBarInset();
  const [openSheet, setOpenSheet] = useState<'shelves' | 'status' | null>(null);
  const changeStatus = useBulkStatusChange(bookIds, onComplete);
  const deleteBooks = useBulkDelete(bookIds, onComplete);

  return (
    <View className="absolute w-full px-4" style={{ bottom }}>
      <View role="toolbar" className="flex-row rounded-tabBar bg-brand" style={SHADOWS.floating}>
        <ToolbarButton
          label={t('tabs.Shelves')}
          icon={Bookshelf01Icon}
          onPress={() => setOpenSheet('shelves')}
        />
        <ToolbarButton
          label={t('library.status')}
          icon={Bookmark02Icon}
          onPress={() => setOpenSheet('status')}
        />
        <ToolbarButton label={t('common.delete')} icon={Delete02Icon} onPress={deleteBooks} />
      </View>
      {openSheet === 'shelves' && (
        <BulkShelvesSheet
          bookIds={bookIds}
          onCancel={() => setOpenSheet(null)}
          onComplete={onComplete}
        />
      )}
      {openSheet === 'status' && (
        <BulkStatusSheet onSelect={changeStatus} onClose={() => setOpenSheet(null)} />
      )}
    </View>
  );
}
