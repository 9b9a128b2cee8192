import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ErrorState } from '@/components/states/ErrorState';
import { Skeleton } from '@/components/states/Skeleton';
import type { LibraryBook, LibraryFilter } from '@/domain/library';
import { useSetting } from '@/stores/useSetting';
import { useFontScale } from '@/themes/useFontScale';

import { useLibraryBooks } from '../hooks/libraryQueries';
import type { BookSelection } from '../hooks/useBookSelection';
import { groupBooksIntoRows } from '../libraryLayout';

import { useAddBookButtonInset } from './AddBookButton';
import { BookRow } from './books/BookRow';

interface BookListProps {
  filter: LibraryFilter;
  selection: BookSelection;
  header: ReactElement;
  /** Displayed below `header` when no book matches `filter`. */
  emptyState: ReactElement;
}

export function BookList({ filter, selection, header, emptyState }: BookListProps): ReactNode {
  const navigation = useNavigation();
  const [view] = useSetting('libraryView');
  const [sort] = useSetting('librarySort');
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const paddingBottom = useAddBookButtonInset();

  const { booksQuery, loadMoreBooks } = useLibraryBooks(filter, sort);
  const rows = useMemo(
    () => groupBooksIntoRows(booksQuery.data ?? [], view, { width, fontScale }),
    [booksQuery.data, view, width, fontScale],
  );

  const listRef = useRef<FlashListRef<LibraryBook[]>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter.status, filter.shelfId, sort, view]);

  const openBook = useCallback(
    (bookId: string) => navigation.navigate('BookDetail', { bookId }),
    [navigation],
  );

  function renderRow({ item: books }: { item: LibraryBook[] }): ReactElement {
    const items = books.map((book) => ({
      book,
      isSelected: selection.isSelecting ? selection.selectedIds.has(book.id) : undefined,
      onOpen: openBook,
      onToggle: selection.toggleBook,
    }));
    return <BookRow view={view} items={items} viewport={{ width, fontScale }} />;
  }

  return (
    <FlashList
      ref={listRef}
      testID="book-list"
      data={booksQuery.isError ? [] : rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View className="px-5">
          {booksQuery.isPending && <Skeleton blockHeights={[160, 160]} />}
          {booksQuery.isError && <ErrorState onRetry={booksQuery.refetch} />}
          {booksQuery.isSuccess && emptyState}
        </View>
      }
      onEndReached={loadMoreBooks}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
