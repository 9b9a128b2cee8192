import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { useTabBarInset } from '@/components/layout/useTabBarInset';
import { EmptyState } from '@/components/states/EmptyState';
import { ErrorState } from '@/components/states/ErrorState';
import { Skeleton } from '@/components/states/Skeleton';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { SearchResult } from '@/database/searchRepository';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { useSearchResults, type SearchRow } from '../hooks/useSearchResults';

import { BookResultCard, NoteResultCard, QuoteResultCard } from './ResultCards';

const RESULT_CARDS = { books: BookResultCard, quotes: QuoteResultCard, notes: NoteResultCard };

interface SearchResultListProps {
  query: string;
  onOpenResult(result: SearchResult): void;
}

export function SearchResultList({ query, onOpenResult }: SearchResultListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatList, formatNumber } = useLocalization();
  const paddingBottom = useTabBarInset();
  const { rowsQuery, showMore } = useSearchResults(query);

  function formatHeading({ group, matchCount }: Extract<SearchRow, { type: 'heading' }>): string {
    return formatDetails([t(`search.groups.${group}`), formatNumber(matchCount)]);
  }

  function formatSummary(rows: SearchRow[]): string {
    if (rows.length === 0) return t('search.nothingFound');
    return formatList(rows.filter((row) => row.type === 'heading').map(formatHeading));
  }

  useAnnouncement(rowsQuery.isSuccess ? formatSummary(rowsQuery.data) : null);

  const listRef = useRef<FlashListRef<SearchRow>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query]);

  function renderEmptyList(): ReactElement {
    if (rowsQuery.isPending) return <Skeleton blockHeights={[86, 86, 110]} />;
    if (rowsQuery.isError) return <ErrorState onRetry={rowsQuery.refetch} />;
    return (
      <EmptyState
        icon={Search01Icon}
        title={t('search.nothingFound')}
        message={t('search.nothingFoundMessage')}
      />
    );
  }

  function renderRow(row: SearchRow): ReactNode {
    const groupName = t(`search.groups.${row.group}`);
    const ResultCard = RESULT_CARDS[row.group];
    switch (row.type) {
      case 'heading':
        return (
          <Text role="heading" variant="overline" color="textSecondary" className="pt-3">
            {formatHeading(row)}
          </Text>
        );
      case 'result':
        return (
          <ResultCard
            result={row.result}
            terms={row.terms}
            onPress={() => onOpenResult(row.result)}
          />
        );
      case 'showMore':
        return (
          <Button
            variant="link"
            label={t('search.showMore')}
            accessibilityLabel={formatList([t('search.showMore'), groupName])}
            onPress={() => showMore(row.group)}
          />
        );
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={rowsQuery.isError ? [] : rowsQuery.data}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.type === 'result' ? row.group : row.type)}
      renderItem={({ item }) => <View className="pb-2">{renderRow(item)}</View>}
      ListEmptyComponent={renderEmptyList()}
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
