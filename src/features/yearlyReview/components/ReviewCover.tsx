import { useLayoutEffect, useState, type ReactNode } from 'react';

import { BookCover } from '@/components/books/BookCover';
import type { CoverFields } from '@/domain/book';

import { useRegisterPendingCover } from '../hooks/usePendingCovers';

/** A cover that is registered as pending until its image has loaded or failed. */
export function ReviewCover({ book, width }: { book: CoverFields; width: number }): ReactNode {
  const registerPendingCover = useRegisterPendingCover();
  const [settledPath, setSettledPath] = useState<string | null>(null);
  const isPending = book.coverPath !== null && book.coverPath !== settledPath;

  useLayoutEffect(
    () => (isPending ? registerPendingCover() : undefined),
    [isPending, registerPendingCover],
  );

  return <BookCover book={book} width={width} onLoadEnd={() => setSettledPath(book.coverPath)} />;
}
