import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pressable, type PressableProps } from '@/components/controls/Pressable';
import type { LibraryBook } from '@/domain/library';

import { useBookLabel } from '../../hooks/useBookLabel';

/** The props of a book in any view. The callbacks are stable, so that the book can be memoised. */
export interface BookItemProps {
  book: LibraryBook;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onOpen(bookId: string): void;
  onToggle(bookId: string): void;
}

/** A button that opens the book, or a checkbox in selection mode. */
export function BookPressable({
  book,
  isSelected,
  onOpen,
  onToggle,
  ...props
}: BookItemProps & Pick<PressableProps, 'className' | 'style' | 'children'>): ReactNode {
  const { t } = useTranslation();
  const label = useBookLabel(book);
  const isSelecting = isSelected !== undefined;

  return (
    <Pressable
      role={isSelecting ? 'checkbox' : 'button'}
      label={label}
      aria-checked={isSelected}
      onPress={() => (isSelecting ? onToggle(book.id) : onOpen(book.id))}
      onLongPress={() => onToggle(book.id)}
      accessibilityActions={isSelecting ? [] : [{ name: 'select', label: t('selection.select') }]}
      onAccessibilityAction={() => onToggle(book.id)}
      {...props}
    />
  );
}
