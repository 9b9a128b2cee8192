import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';

import { reorderShelves } from '@/database/shelfRepository';
import type { ShelfSummary } from '@/domain/shelf';
import { useDatabaseMutation } from '@/queries/useDatabaseMutation';

interface ShelfOrder {
  orderedShelves: ShelfSummary[];
  moveShelf(fromIndex: number, toIndex: number): void;
}

/** Displays a new order at once, and returns to `storedShelves` when its write has settled. */
export function useShelfOrder(storedShelves: ShelfSummary[]): ShelfOrder {
  const { t } = useTranslation();
  const reorderMutation = useDatabaseMutation(reorderShelves);
  const [pendingShelves, setPendingShelves] = useState<ShelfSummary[] | null>(null);
  const orderedShelves = pendingShelves ?? storedShelves;

  function moveShelf(fromIndex: number, toIndex: number): void {
    const shelves = reorderItems(orderedShelves, fromIndex, toIndex);
    const shelfIds = shelves.map(({ id }) => id);
    const announcement = t('shelves.moved', { position: toIndex + 1, total: shelves.length });
    setPendingShelves(shelves);
    reorderMutation.mutate(shelfIds, {
      onSuccess: () => AccessibilityInfo.announceForAccessibility(announcement),
      onSettled: () => setPendingShelves(null),
    });
  }

  return { orderedShelves, moveShelf };
}
