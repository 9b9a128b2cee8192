import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import {
  getLibraryOverview,
  LIBRARY_PAGE_SIZE,
  listLibraryBooks,
  type LibraryOverview,
} from '@/database/libraryReads';
import type { LibraryBook, LibraryFilter } from '@/domain/library';
import type { LibrarySort } from '@/domain/settings';
import { useDatabaseQuery } from '@/queries/useDatabaseQuery';

export function useLibraryOverviewQuery(shelfId?: string): UseQueryResult<LibraryOverview> {
  return useDatabaseQuery(
    ['libraryOverview', shelfId],
    (database) => getLibraryOverview(database, shelfId),
    { placeholderData: keepPreviousData },
  );
}

interface LibraryBooks {
  booksQuery: UseQueryResult<LibraryBook[]>;
  loadMoreBooks(): void;
}

/**
 * Reads the books that the reader has scrolled to. They are one query, so a write refreshes them
 * with one statement. Doubling the limit keeps the total cost of scrolling linear.
 */
export function useLibraryBooks(filter: LibraryFilter, sort: LibrarySort): LibraryBooks {
  const listKey = JSON.stringify([filter.status, filter.shelfId, sort]);
  const [range, setRange] = useState({ listKey, limit: LIBRARY_PAGE_SIZE });
  if (range.listKey !== listKey) setRange({ listKey, limit: LIBRARY_PAGE_SIZE });

  const request = { ...filter, sort, limit: range.limit };
  const booksQuery = useDatabaseQuery(
    ['libraryBooks', request],
    (database) => listLibraryBooks(database, request),
    { placeholderData: keepPreviousData },
  );

  return {
    booksQuery,
    loadMoreBooks() {
      if (booksQuery.data?.length === range.limit) setRange({ listKey, limit: range.limit * 2 });
    },
  };
}
