import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import type { BookDetail } from '@/database/bookDetailReads';
import { toLocalDate } from '@/domain/localDate';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { PastReadList } from './PastReadList';

export function DetailsSection({ detail }: { detail: BookDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatGenre, formatList } = useLocalization();
  const { book, pastReads, totalMinutes } = detail;
  const facts = [
    ['format', t(`format.${book.format}`)],
    ['genres', formatList(book.genres.map(formatGenre))],
    ['isbn', book.isbn],
    ['added', formatDate(toLocalDate(new Date(book.createdAt)))],
    ['started', book.startedAt && formatDate(book.startedAt)],
    ['finished', book.finishedAt && formatDate(book.finishedAt)],
    ['stopped', book.dnfAt && formatDate(book.dnfAt)],
    ['readingTime', totalMinutes > 0 ? formatDuration(totalMinutes) : null],
  ] as const;

  return (
    <View className="gap-5">
      <ListGroup>
        {facts.map(([name, value]) =>
          value ? <ListRow key={name} label={t(`bookDetail.facts.${name}`)} value={value} /> : null,
        )}
      </ListGroup>
      {pastReads.length > 0 && <PastReadList pastReads={pastReads} />}
    </View>
  );
}
