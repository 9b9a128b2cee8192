import { parseIsbn } from '@/domain/isbn';
import { collapseWhitespace } from '@/domain/text';
import type { CatalogueRecord } from '@/services/catalogue';
import { searchCatalogue } from '@/services/catalogueSearch';
import type { Services } from '@/services/services';

import type { BookFormValues } from './bookFormValues';

/** Returns the ISBN, then the title with the first author. Omits either if it is empty. */
export function listCoverQueries({
  title,
  authors,
  isbn,
}: Pick<BookFormValues, 'title' | 'authors' | 'isbn'>): string[] {
  const titleQuery = collapseWhitespace(`${title} ${authors[0] ?? ''}`);
  return [parseIsbn(isbn) ?? '', titleQuery].filter(Boolean);
}

/** Returns one record for each distinct cover that `queries` find, in query order. */
export async function searchCovers(
  services: Pick<Services, 'catalogue' | 'connectivity'>,
  queries: string[],
  languageTag: string,
): Promise<CatalogueRecord[]> {
  const recordLists = await Promise.all(
    queries.map((query) => searchCatalogue(services, query, languageTag)),
  );
  const records = recordLists.flat().filter(({ coverUrl }) => coverUrl !== null);
  return [...new Map(records.map((record) => [record.coverUrl, record])).values()];
}
