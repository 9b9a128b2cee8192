import { useFocusEffect } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

const EMPTY_SELECTION: ReadonlySet<string> = new Set();

export interface BookSelection {
  selectedIds: ReadonlySet<string>;
  isSelecting: boolean;
  toggleBook(bookId: string): void;
  selectBooks(bookIds: string[]): void;
  clearSelection(): void;
}

/** Holds the multi-selection. Leaving the screen or pressing Android's back button clears it. */
export function useBookSelection(): BookSelection {
  const [selectedIds, setSelectedIds] = useState(EMPTY_SELECTION);
  const isSelecting = selectedIds.size > 0;

  const clearSelection = useCallback(() => setSelectedIds(EMPTY_SELECTION), []);
  const toggleBook = useCallback((bookId: string) => {
    void selectionAsync();
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (nextIds.has(bookId)) nextIds.delete(bookId);
      else nextIds.add(bookId);
      return nextIds;
    });
  }, []);

  useFocusEffect(useCallback(() => clearSelection, [clearSelection]));

  useEffect(() => {
    if (!isSelecting) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      clearSelection();
      return true;
    });
    return () => subscription.remove();
  }, [isSelecting, clearSelection]);

  return {
    selectedIds,
    isSelecting,
    toggleBook,
    selectBooks: (bookIds) => setSelectedIds(new Set(bookIds)),
    clearSelection,
  };
}
