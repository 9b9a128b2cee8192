import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { BookCover } from '@/components/books/BookCover';
import { StatusChip } from '@/components/books/StatusChip';
import { ProgressBar } from '@/components/ProgressBar';

import { getVisibleProgress } from '../../visibleProgress';

import { BookCaption } from './BookCaption';
import { BookPressable, type BookItemProps } from './BookPressable';
import { SelectionMark } from './SelectionMark';

interface GridBookProps extends BookItemProps {
  cellWidth: number;
  coverWidth: number;
}

export const GridBook = memo(function GridBook({
  cellWidth,
  coverWidth,
  ...props
}: GridBookProps): ReactNode {
  const { book, isSelected } = props;
  const progress = getVisibleProgress(book);

  return (
    <BookPressable {...props} style={{ width: cellWidth }}>
      <View className="self-start">
        <BookCover book={book} width={coverWidth} />
        {isSelected && (
          <View className="absolute size-full rounded-cover border-[3px] border-chart" />
        )}
        <SelectionMark isSelected={isSelected} className="absolute end-1.5 top-1.5" />
      </View>
      <View className="grow pb-1.5 pt-4">
        <BookCaption book={book} size="small" />
      </View>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <StatusChip status={book.status} />
        {progress && <ProgressBar percent={progress.percent} className="min-w-6 grow" />}
      </View>
    </BookPressable>
  );
});
