import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import type { Book } from '@/domain/book';
import { estimateRemainingMinutes } from '@/domain/bookProgress';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { useProgressCaption } from '../hooks/useProgressCaption';

import { PageSheet } from './PageSheet';
import { PageStepper } from './PageStepper';

const CAPTION_ROW_CLASSES = 'flex-row flex-wrap items-center justify-between gap-x-3';

function ProgressCaption({ book }: { book: Book }): ReactNode {
  const caption = useProgressCaption(book);
  return (
    <Text variant="footnote" color="textSecondary" className="shrink">
      {caption}
    </Text>
  );
}

interface ProgressCardProps {
  book: Book;
  minutesPerPage: number | null;
}

/** The progress of an unfinished book. Without a page count it has no stepper and no bar. */
export function ProgressCard({ book, minutesPerPage }: ProgressCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useLocalization();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const remainingMinutes = estimateRemainingMinutes(book, minutesPerPage);

  return (
    <View>
      {book.pageCount === null ? (
        <View className={CAPTION_ROW_CLASSES}>
          <Button
            label={t('bookDetail.addPageCount')}
            variant="link"
            onPress={() => setIsSheetOpen(true)}
          />
          <ProgressCaption book={book} />
        </View>
      ) : (
        <Card>
          <PageStepper
            bookId={book.id}
            page={book.currentPage}
            pageCount={book.pageCount}
            onEditPage={() => setIsSheetOpen(true)}
          />
          <View className={CAPTION_ROW_CLASSES}>
            <ProgressCaption book={book} />
            {book.status === 'reading' && remainingMinutes !== null && (
              <Text variant="footnote" color="textSecondary" className="shrink">
                {t('bookDetail.timeLeft', { duration: formatDuration(remainingMinutes) })}
              </Text>
            )}
          </View>
        </Card>
      )}
      {isSheetOpen && <PageSheet book={book} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
