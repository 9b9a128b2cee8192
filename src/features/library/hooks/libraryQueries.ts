import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  getLibraryOverview,
  LIBRARY_PAGE_SIZE,
  listLibraryPage,
  type LibraryOverview,
} from '@/database/libraryReads';
import type { LibraryBook, LibraryFilter } from '@/domain/library';
import type { LibrarySort } from '@/domain/settings';
import { useDatabase } from '@/queries/DatabaseContext';
import { DATABASE_KEY } from '@/queries/queryClient';
import { useDatabaseQuery } from '@/queries/useDatabaseQuery';

export function useLibraryOverviewQuery(shelfId?: string): UseQueryResult<LibraryOverview> {
  return useDatabaseQuery(
    ['libraryOverview', shelfId],
    (database) => getLibraryOverview(database, shelfId),
    { placeholderData: keepPreviousData },
  );
}

function flattenPages({ pages }: InfiniteData<LibraryBook[], number>): LibraryBook[] {
  return pages.flat();
}

export function useLibraryBooksQuery(
  filter: LibraryFilter,
  sort: LibrarySort,
): UseInfiniteQueryResult<LibraryBook[]> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: [DATABASE_KEY, 'libraryBooks', filter, sort],
    queryFn: ({ pageParam }) =>
      listLibraryPage(database, { ...filter, sort, pageIndex: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === LIBRARY_PAGE_SIZE ? pages.length : null,
    select: flattenPages,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    // Evicting the pages while another screen has the focus would reset the scroll position.
    gcTime: Infinity,
  });
}
