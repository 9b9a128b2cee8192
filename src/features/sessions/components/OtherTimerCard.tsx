import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookCover, COVER_WIDTHS } from '@/components/books/BookCover';
import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { useBookQuery } from '@/queries/bookQueries';

import { useTimerActions } from '../hooks/useTimerActions';

/** Shown in place of the timer while it belongs to the other book `bookId`. */
export function OtherTimerCard({ bookId }: { bookId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { discardTimer } = useTimerActions();
  const book = useBookQuery(bookId).data;

  return (
    <Card className="mt-3 gap-4">
      {book && (
        <View className="flex-row items-center gap-3">
          <BookCover book={book} width={COVER_WIDTHS.thumbnail} />
          <Text variant="caption" className="flex-1">
            {t('sessions.timer.otherBook', { title: book.title })}
          </Text>
        </View>
      )}
      <ButtonRow>
        <Button
          label={t('sessions.timer.discard')}
          variant="secondary"
          onPress={() => void discardTimer()}
        />
        <Button
          label={t('sessions.timer.open')}
          variant="secondary"
          onPress={() => navigation.dispatch(StackActions.push('LogSession', { bookId }))}
        />
      </ButtonRow>
    </Card>
  );
}
