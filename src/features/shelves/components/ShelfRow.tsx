import DragDropVerticalIcon from '@hugeicons/core-free-icons/DragDropVerticalIcon';
import MoreHorizontalIcon from '@hugeicons/core-free-icons/MoreHorizontalIcon';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { IconButton } from '@/components/controls/IconButton';
import { Pressable } from '@/components/controls/Pressable';
import { CARD_CLASSES } from '@/components/layout/Card';
import type { SheetAction } from '@/components/overlays/ActionSheet';
import { Text } from '@/components/Text';
import type { ShelfSummary } from '@/domain/shelf';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useIsLargeText } from '@/themes/useFontScale';

import { CoverStack } from './CoverStack';

const HANDLE_DRAG_DELAY_MS = 80;

interface ShelfRowProps {
  shelf: ShelfSummary;
  /** Offered as accessibility actions, in place of dragging. */
  moveActions: SheetAction[];
  onOpenMenu(): void;
}

export function ShelfRow({ shelf, moveActions, onOpenMenu }: ShelfRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useLocalization();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const dragRow = useReorderableDrag();
  const countText = t('common.bookCount', { count: shelf.bookCount });

  function startDrag(): void {
    void selectionAsync();
    dragRow();
  }

  return (
    <View className={clsx(CARD_CLASSES, 'mx-5 mb-3 flex-row items-center')}>
      <Pressable
        label={formatList([shelf.name, countText])}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Library', params: { shelfId: shelf.id } })
        }
        onLongPress={startDrag}
        accessibilityActions={moveActions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moveActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        className={clsx(
          'flex-1 gap-3.5 py-3.5 ps-3.5',
          isLargeText ? 'pe-3.5' : 'flex-row items-center',
        )}
      >
        <CoverStack covers={shelf.covers} />
        <View className={clsx(!isLargeText && 'flex-1')}>
          <Text variant="subheading">{shelf.name}</Text>
          <Text variant="caption" color="textSecondary">
            {countText}
          </Text>
        </View>
      </Pressable>
      <View className={clsx('flex-row', isLargeText && 'absolute end-1 top-3.5')}>
        <IconButton
          label={t('shelves.options', { name: shelf.name })}
          icon={MoreHorizontalIcon}
          color="textSecondary"
          onPress={onOpenMenu}
        />
        <IconButton
          label={t('shelves.reorder', { name: shelf.name })}
          icon={DragDropVerticalIcon}
          color="textSecondary"
          onPress={onOpenMenu}
          onLongPress={startDrag}
          delayLongPress={HANDLE_DRAG_DELAY_MS}
        />
      </View>
    </View>
  );
}
