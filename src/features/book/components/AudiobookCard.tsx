import HeadphonesIcon from '@hugeicons/core-free-icons/HeadphonesIcon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/layout/Card';
import type { BookDetail } from '@/database/bookDetailReads';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { useProgressCaption } from '../hooks/useProgressCaption';

import { ReadSummary } from './ReadSummary';

/** The total time of an unfinished audiobook, which has no pages to count. */
export function AudiobookCard({ detail }: { detail: BookDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatDuration } = useLocalization();
  const { book, totalMinutes } = detail;
  const caption = useProgressCaption(book);
  const title =
    totalMinutes > 0
      ? formatDetails([t('bookDetail.facts.readingTime'), formatDuration(totalMinutes)])
      : t('format.audio');

  return (
    <Card accessible>
      <ReadSummary icon={HeadphonesIcon} title={title} captions={caption === '' ? [] : [caption]} />
    </Card>
  );
}
