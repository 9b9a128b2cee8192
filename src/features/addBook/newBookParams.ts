import { parseIsbn } from '@/domain/isbn';
import type { NewBookParams } from '@/domain/routeParams';
import type { CatalogueRecord } from '@/services/catalogue';

/** Digits in the length of an ISBN, with optional separators. */
const ISBN_LIKE_PATTERN = /^(\d[- ]?){9,13}[\dx]$/i;

export function buildRecordParams({ thumbnailUrl, ...fields }: CatalogueRecord): NewBookParams {
  return { prefill: { ...fields, source: 'catalogue' }, thumbnailUrl };
}

/** Returns the parameters of a blank form that keeps `query` as its ISBN or title. */
export function buildQueryParams(query: string): NewBookParams {
  // A mistyped ISBN goes to the ISBN field, whose validation reports it.
  const isbn = parseIsbn(query) ?? (ISBN_LIKE_PATTERN.test(query) ? query : null);
  return { prefill: isbn === null ? { title: query } : { isbn } };
}
