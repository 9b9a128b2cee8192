import { normalizeSearchText, toIndexedText } from './searchText';

const SEARCH_TERM = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** Returns the distinct normalised words of `query`. They contain no punctuation. */
export function getSearchTerms(query: string): string[] {
  return [...new Set(normalizeSearchText(query).match(SEARCH_TERM))];
}

/** Returns an FTS5 expression that requires each of `terms` as a prefix. Quoting disables operators. */
export function buildMatchExpression(terms: string[]): string {
  return terms.map((term) => `"${toIndexedText(term)}"*`).join(' ');
}
