import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TabHeader } from '@/components/layout/TabHeader';
import type { LibraryOverview } from '@/database/libraryReads';
import type { BookStatus } from '@/domain/book';
import type { LibraryFilter } from '@/domain/library';

import { useBookSelection } from '../hooks/useBookSelection';

import { AddBookButton } from './AddBookButton';
import { BookList } from './BookList';
import { CurrentBookCard } from './CurrentBookCard';
import { ShelfFilter } from './filters/ShelfFilter';
import { SortPicker } from './filters/SortPicker';
import { StatusFilter } from './filters/StatusFilter';
import { NoMatchState } from './NoMatchState';
import { SelectionHeader } from './selection/SelectionHeader';
import { SelectionToolbar } from './selection/SelectionToolbar';
import { ViewToggle } from './ViewToggle';

interface LibraryContentProps {
  overview: LibraryOverview;
  status: BookStatus | undefined;
  onFilterChange(filter: LibraryFilter): void;
}

/** The Library when it holds at least one book. */
export function LibraryContent({
  overview,
  status,
  onFilterChange,
}: LibraryContentProps): ReactNode {
  const { t } = useTranslation();
  const selection = useBookSelection();
  const { currentBook, shelves, activeShelf, statusCounts } = overview;
  const filter = { status, shelfId: activeShelf?.id };
  const isFiltered = status !== undefined || activeShelf !== undefined;

  function changeFilter(changes: LibraryFilter): void {
    // A bulk action must not affect a selected book that the new filter hides.
    selection.clearSelection();
    onFilterChange({ ...filter, ...changes });
  }

  return (
    <>
      {selection.isSelecting ? (
        <SelectionHeader selection={selection} filter={filter} />
      ) : (
        <TabHeader title={t('tabs.Library')}>
          <ViewToggle />
        </TabHeader>
      )}
      <BookList
        filter={filter}
        selection={selection}
        header={
          <View className="px-5">
            {currentBook && !isFiltered && <CurrentBookCard book={currentBook} />}
            <StatusFilter
              status={status}
              counts={statusCounts}
              onChange={(newStatus) => changeFilter({ status: newStatus })}
            />
            <View className="flex-row flex-wrap justify-between gap-x-4">
              <ShelfFilter
                shelves={shelves}
                activeShelf={activeShelf}
                onChange={(shelfId) => changeFilter({ shelfId })}
              />
              <SortPicker />
            </View>
          </View>
        }
        emptyState={
          <NoMatchState
            onClearFilter={() => changeFilter({ status: undefined, shelfId: undefined })}
          />
        }
      />
      {selection.isSelecting ? (
        <SelectionToolbar
          bookIds={[...selection.selectedIds]}
          onComplete={selection.clearSelection}
        />
      ) : (
        <AddBookButton />
      )}
    </>
  );
}
