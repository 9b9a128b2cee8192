import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { BookDetail } from '@/database/bookDetailReads';
import type { BookDetailFocus } from '@/domain/routeParams';

import { isJournalEntry, type BookSection, type SectionItem } from '../bookSections';
import { useSectionItemsQuery } from '../hooks/useSectionItemsQuery';

import { BookOverview } from './BookOverview';
import { SectionBody } from './SectionBody';
import { SectionItemCard } from './SectionItemCard';

/** Keeps the section tabs, or the end of the previous item, visible above the focused content. */
const FOCUS_TOP_MARGIN = 64;

function scrollToFocus(list: FlashListRef<SectionItem>, itemIndex: number): void {
  if (itemIndex === -1) {
    list.scrollToOffset({ offset: list.getFirstItemOffset() - FOCUS_TOP_MARGIN, animated: false });
  } else {
    void list.scrollToIndex({ index: itemIndex, viewOffset: -FOCUS_TOP_MARGIN, animated: false });
  }
}

interface BookContentProps {
  detail: BookDetail;
  focus: BookDetailFocus | undefined;
  onScroll(offset: number): void;
}

/** One virtualised list: the overview, then the items of the selected section. */
export function BookContent({ detail, focus, onScroll }: BookContentProps): ReactNode {
  const [section, setSection] = useState<BookSection>(focus?.section ?? 'quotes');
  const [isListLoaded, setIsListLoaded] = useState(false);
  const listRef = useRef<FlashListRef<SectionItem>>(null);
  const isFocusPendingRef = useRef(focus !== undefined);
  const itemsQuery = useSectionItemsQuery(detail.book.id, section);
  const focusIndex = itemsQuery.data?.findIndex(({ id }) => id === focus?.itemId) ?? -1;
  const canScroll = isListLoaded && !itemsQuery.isFetching;

  useEffect(() => {
    if (!canScroll || !isFocusPendingRef.current || listRef.current === null) return;
    isFocusPendingRef.current = false;
    scrollToFocus(listRef.current, focusIndex);
  }, [canScroll, focusIndex]);

  return (
    <FlashList
      ref={listRef}
      data={itemsQuery.data}
      keyExtractor={({ id }) => id}
      getItemType={(item) => (isJournalEntry(item) ? 'session' : 'quote')}
      renderItem={({ item, index }) => (
        <View className="pb-3">
          <SectionItemCard item={item} isHighlighted={index === focusIndex} />
        </View>
      )}
      ListHeaderComponent={
        <BookOverview detail={detail} section={section} onChangeSection={setSection} />
      }
      ListFooterComponent={
        <SectionBody detail={detail} section={section} itemsQuery={itemsQuery} />
      }
      // A new quote or session is inserted at the top, and must not be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 20, paddingTop: 2, paddingBottom: 16 }}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      onContentSizeChange={() => setIsListLoaded(true)}
    />
  );
}
