import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Database } from '@/database/schema';
import {
  SEARCH_GROUPS,
  searchLibrary,
  type SearchGroup,
  type SearchResult,
} from '@/database/searchRepository';
import { getSearchTerms } from '@/domain/searchQuery';
import { useDatabaseQuery } from '@/queries/useDatabaseQuery';

type GroupLimits = Record<SearchGroup, number>;

const INITIAL_LIMITS: GroupLimits = { books: 4, quotes: 4, notes: 4 };
const SHOW_MORE_COUNT = 20;

export type SearchRow = { key: string; group: SearchGroup } & (
  | { type: 'heading'; matchCount: number }
  | { type: 'result'; result: SearchResult; terms: string[] }
  | { type: 'showMore' }
);

async function readSearchRows(
  database: Database,
  query: string,
  limits: GroupLimits,
): Promise<SearchRow[]> {
  const terms = getSearchTerms(query);
  const rows: SearchRow[] = [];
  for (const group of SEARCH_GROUPS) {
    const { matchCount, results } = await searchLibrary(database, {
      group,
      query,
      limit: limits[group],
    });
    if (matchCount > 0) rows.push({ key: `heading-${group}`, type: 'heading', group, matchCount });
    for (const result of results) {
      rows.push({ key: `${result.source}-${result.itemId}`, type: 'result', group, result, terms });
    }
    if (matchCount > results.length)
      rows.push({ key: `showMore-${group}`, type: 'showMore', group });
  }
  return rows;
}

interface SearchResults {
  rowsQuery: UseQueryResult<SearchRow[]>;
  showMore(group: SearchGroup): void;
}

export function useSearchResults(query: string): SearchResults {
  const [expansion, setExpansion] = useState({ query, limits: INITIAL_LIMITS });
  const limits = expansion.query === query ? expansion.limits : INITIAL_LIMITS;
  const rowsQuery = useDatabaseQuery(
    ['search', query, limits],
    (database) => readSearchRows(database, query, limits),
    {
      placeholderData: keepPreviousData,
    },
  );

  return {
    rowsQuery,
    showMore: (group) =>
      setExpansion({ query, limits: { ...limits, [group]: limits[group] + SHOW_MORE_COUNT } }),
  };
}
