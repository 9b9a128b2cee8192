import BookOpen01Icon from '@hugeicons/core-free-icons/BookOpen01Icon';
import QuoteDownIcon from '@hugeicons/core-free-icons/QuoteDownIcon';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/states/EmptyState';
import { ErrorState } from '@/components/states/ErrorState';
import { Skeleton } from '@/components/states/Skeleton';
import type { BookDetail } from '@/database/bookDetailReads';

import type { BookSection, SectionItem } from '../bookSections';

import { DetailsSection } from './DetailsSection';
import { NotesSection } from './NotesSection';

const EMPTY_ICONS = { quotes: QuoteDownIcon, sessions: BookOpen01Icon };

interface SectionBodyProps {
  detail: BookDetail;
  section: BookSection;
  itemsQuery: UseQueryResult<SectionItem[]>;
}

/** The content of `section` other than its list items. */
export function SectionBody({ detail, section, itemsQuery }: SectionBodyProps): ReactNode {
  const { t } = useTranslation();

  if (section === 'notes') return <NotesSection book={detail.book} />;
  if (section === 'details') return <DetailsSection detail={detail} />;
  if (itemsQuery.isPending) return <Skeleton blockHeights={[110, 110, 110, 110]} />;
  if (itemsQuery.isError) return <ErrorState onRetry={itemsQuery.refetch} />;
  if (itemsQuery.data.length > 0) return null;
  return (
    <EmptyState
      icon={EMPTY_ICONS[section]}
      title={t(`bookDetail.emptyTitle.${section}`)}
      message={t(`bookDetail.emptyMessage.${section}`)}
    />
  );
}
