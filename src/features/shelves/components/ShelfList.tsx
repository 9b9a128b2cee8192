import ArrowDown02Icon from '@hugeicons/core-free-icons/ArrowDown02Icon';
import ArrowUp02Icon from '@hugeicons/core-free-icons/ArrowUp02Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { useTabBarInset } from '@/components/layout/useTabBarInset';
import { ActionSheet, type SheetAction } from '@/components/overlays/ActionSheet';
import type { ShelfSummary } from '@/domain/shelf';

import { useShelfOrder } from '../hooks/useShelfOrder';

import { ShelfRow } from './ShelfRow';

interface ShelfListProps {
  shelves: ShelfSummary[];
  onRename(shelf: ShelfSummary): void;
  onDelete(shelf: ShelfSummary): void;
}

export function ShelfList({ shelves, onRename, onDelete }: ShelfListProps): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useTabBarInset();
  const { orderedShelves, moveShelf } = useShelfOrder(shelves);
  const [menuTarget, setMenuTarget] = useState<{ shelf: ShelfSummary; index: number } | null>(null);
  const listRef = useRef<FlatList<ShelfSummary>>(null);
  useScrollToTop(listRef);

  function getMoveActions(index: number): SheetAction[] {
    const moves = [
      { label: t('shelves.moveUp'), icon: ArrowUp02Icon, toIndex: index - 1 },
      { label: t('shelves.moveDown'), icon: ArrowDown02Icon, toIndex: index + 1 },
    ];
    return moves
      .filter(({ toIndex }) => toIndex >= 0 && toIndex < orderedShelves.length)
      .map(({ toIndex, ...action }) => ({ ...action, onPress: () => moveShelf(index, toIndex) }));
  }

  return (
    <>
      <ReorderableList
        ref={listRef}
        data={orderedShelves}
        keyExtractor={({ id }) => id}
        renderItem={({ item: shelf, index }) => (
          <ShelfRow
            shelf={shelf}
            moveActions={getMoveActions(index)}
            onOpenMenu={() => setMenuTarget({ shelf, index })}
          />
        )}
        onReorder={({ from, to }) => moveShelf(from, to)}
        contentContainerStyle={{ paddingBottom }}
      />
      {menuTarget && (
        <ActionSheet
          title={menuTarget.shelf.name}
          actions={[
            {
              label: t('shelves.rename'),
              icon: PencilEdit02Icon,
              onPress: () => onRename(menuTarget.shelf),
            },
            ...getMoveActions(menuTarget.index),
            {
              label: t('common.delete'),
              icon: Delete02Icon,
              isDestructive: true,
              onPress: () => onDelete(menuTarget.shelf),
            },
          ]}
          onClose={() => setMenuTarget(null)}
        />
      )}
    </>
  );
}
