import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import type { BookDetail } from '@/database/bookDetailReads';
import type { BookDetailFocus } from '@/domain/routeParams';
import { useCoverDownload } from '@/queries/useCoverDownload';

import { BookContent } from './BookContent';
import { BookFooterActions } from './BookFooterActions';
import { BookHeader } from './BookHeader';
import { BookHeaderActions } from './BookHeaderActions';
import { CoverGradient } from './CoverGradient';

/** The scroll offset at which the first line of the heading is out of view. */
const HEADING_SCROLL_OFFSET = 44;

interface BookViewProps {
  detail: BookDetail;
  focus: BookDetailFocus | undefined;
  onDelete(): void;
}

export function BookView({ detail, focus, onDelete }: BookViewProps): ReactNode {
  const { book } = detail;
  const [isHeadingHidden, setIsHeadingHidden] = useState(false);
  useCoverDownload(book);

  return (
    <Screen>
      <CoverGradient book={book} />
      <BookHeader
        title={book.title}
        isTitleVisible={isHeadingHidden}
        actions={<BookHeaderActions detail={detail} onDelete={onDelete} />}
      />
      <BookContent
        detail={detail}
        focus={focus}
        onScroll={(offset) => setIsHeadingHidden(offset > HEADING_SCROLL_OFFSET)}
      />
      <BookFooterActions bookId={book.id} />
    </Screen>
  );
}
