import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { UnderlineTabs } from '@/components/controls/UnderlineTabs';
import type { BookDetail } from '@/database/bookDetailReads';
import { BOOK_STATUSES } from '@/domain/book';

import { BOOK_SECTIONS, type BookSection } from '../bookSections';
import { useStatusChange } from '../hooks/useStatusChange';

import { BookSummary } from './BookSummary';
import { CurrentReadCard } from './CurrentReadCard';

interface BookOverviewProps {
  detail: BookDetail;
  section: BookSection;
  onChangeSection(section: BookSection): void;
}

/** Everything above the content of the selected section. */
export function BookOverview({ detail, section, onChangeSection }: BookOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { book } = detail;
  const changeStatus = useStatusChange(book);
  const itemCounts: Partial<Record<BookSection, number>> = {
    quotes: detail.quoteCount,
    sessions: detail.sessionCount,
  };

  return (
    <View className="gap-3 pb-3.5">
      <BookSummary book={book} shelves={detail.shelves} />
      <SegmentedControl
        label={t('bookDetail.status')}
        options={BOOK_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
        value={book.status}
        onChange={(status) => void changeStatus(status)}
      />
      <CurrentReadCard detail={detail} onReread={() => void changeStatus('reading')} />
      <UnderlineTabs
        label={t('bookDetail.sectionsLabel')}
        options={BOOK_SECTIONS.map((value) => ({
          value,
          label: t(`bookDetail.sections.${value}`),
          count: itemCounts[value] || undefined,
        }))}
        value={section}
        onChange={onChangeSection}
      />
    </View>
  );
}
