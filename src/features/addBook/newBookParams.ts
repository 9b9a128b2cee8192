import { parseIsbn } from '@/domain/isbn';
import type { NewBookParams } from '@/domain/routeParams';
import type { CatalogueRecord } from '@/services/catalogue';

export function buildRecordParams({ thumbnailUrl, ...fields }: CatalogueRecord): NewBookParams {
  return { prefill: { ...fields, source: 'catalogue' }, thumbnailUrl };
}

/** Returns the parameters of a blank form that keeps `query` as its ISBN or title. */
export function buildQueryParams(query: string): NewBookParams {
  const isbn = parseIsbn(query);
  return { prefill: isbn === null ? { title: query } : { isbn } };
}
