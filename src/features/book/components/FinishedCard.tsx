import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import CheckmarkBadge01Icon from '@hugeicons/core-free-icons/CheckmarkBadge01Icon';
import RepeatIcon from '@hugeicons/core-free-icons/RepeatIcon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Pressable } from '@/components/controls/Pressable';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import type { BookDetail } from '@/database/bookDetailReads';
import { saveBookEdit } from '@/database/bookEditRepository';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { useReadDescription } from '../hooks/useReadDescription';

import { ReadDatesSheet } from './ReadDatesSheet';
import { ReadSummary } from './ReadSummary';

interface FinishedCardProps {
  detail: BookDetail;
  onReread(): void;
}

export function FinishedCard({ detail, onReread }: FinishedCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatList, formatNumber } = useLocalization();
  const describeRead = useReadDescription();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { book, pastReads } = detail;
  const { label, description } = describeRead(book);
  const pastReadsText =
    pastReads.length > 0
      ? formatDetails([t('bookDetail.pastReads.title'), formatNumber(pastReads.length)])
      : undefined;
  const captions = [description, pastReadsText].filter((caption) => caption !== undefined);

  return (
    <View>
      <Card className="gap-3">
        <Pressable
          label={formatList([label, ...captions])}
          onPress={() => setIsSheetOpen(true)}
          className="min-h-11 justify-center"
        >
          <ReadSummary
            icon={CheckmarkBadge01Icon}
            title={label}
            captions={captions}
            endAccessory={<Icon icon={Calendar03Icon} size={20} color="textSecondary" />}
          />
        </Pressable>
        <Button
          label={t('bookDetail.readAgain')}
          icon={RepeatIcon}
          variant="secondary"
          onPress={onReread}
        />
      </Card>
      {isSheetOpen && (
        <ReadDatesSheet
          title={book.title}
          dates={book}
          successMessage={t('editBook.saved')}
          writeValues={(context, changes) => saveBookEdit(context, { bookId: book.id, changes })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
