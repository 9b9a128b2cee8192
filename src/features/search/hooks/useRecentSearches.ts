import { MAX_RECENT_SEARCH_COUNT } from '@/domain/settings';
import { collapseWhitespace, foldCase } from '@/domain/text';
import { useSetting } from '@/stores/useSetting';

interface RecentSearches {
  queries: string[];
  addQuery(query: string): void;
  clearQueries(): void;
}

export function useRecentSearches(): RecentSearches {
  const [queries, setQueries] = useSetting('recentSearches');

  return {
    queries,
    addQuery(query) {
      const newQuery = collapseWhitespace(query);
      if (newQuery === '') return;
      const otherQueries = queries.filter(
        (recentQuery) => foldCase(recentQuery) !== foldCase(newQuery),
      );
      setQueries([newQuery, ...otherQueries].slice(0, MAX_RECENT_SEARCH_COUNT));
    },
    clearQueries: () => setQueries([]),
  };
}
