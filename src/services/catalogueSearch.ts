import { parseIsbn } from '@/domain/isbn';

import type { CatalogueRecord } from './catalogue';
import type { Services } from './services';

/**
 * Returns the records for `query`, which is an ISBN or free text. Never rejects: the app treats
 * an offline phone, a timeout and a refusal like a query without a match.
 */
export async function searchCatalogue(
  { catalogue, connectivity }: Pick<Services, 'catalogue' | 'connectivity'>,
  query: string,
  languageTag: string,
): Promise<CatalogueRecord[]> {
  try {
    if (!(await connectivity.isConnected())) return [];
    const isbn = parseIsbn(query);
    if (isbn === null) return await catalogue.searchTitle(query, languageTag);
    const record = await catalogue.lookupIsbn(isbn);
    return record ? [record] : [];
  } catch {
    return [];
  }
}
