import type { ReactNode } from 'react';

import type { BookDetail } from '@/database/bookDetailReads';
import { isTrackedByTime } from '@/domain/bookProgress';

import { AudiobookCard } from './AudiobookCard';
import { FinishedCard } from './FinishedCard';
import { ProgressCard } from './ProgressCard';

interface CurrentReadCardProps {
  detail: BookDetail;
  onReread(): void;
}

export function CurrentReadCard({ detail, onReread }: CurrentReadCardProps): ReactNode {
  const { book, minutesPerPage } = detail;

  if (book.status === 'finished') return <FinishedCard detail={detail} onReread={onReread} />;
  if (!isTrackedByTime(book)) return <ProgressCard book={book} minutesPerPage={minutesPerPage} />;
  return book.status === 'want' ? null : <AudiobookCard detail={detail} />;
}
