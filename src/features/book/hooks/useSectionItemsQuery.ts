import type { UseQueryResult } from '@tanstack/react-query';

import { listBookQuotes } from '@/database/quoteRepository';
import { listBookJournal } from '@/database/sessionReads';
import { useDatabaseQuery } from '@/queries/useDatabaseQuery';

import type { BookSection, SectionItem } from '../bookSections';

/** Reads the list items of `section`. Notes and Details have none. */
export function useSectionItemsQuery(
  bookId: string,
  section: BookSection,
): UseQueryResult<SectionItem[]> {
  return useDatabaseQuery<SectionItem[]>(['bookSection', bookId, section], async (database) => {
    if (section === 'quotes') return listBookQuotes(database, bookId);
    if (section === 'sessions') return listBookJournal(database, bookId);
    return [];
  });
}
