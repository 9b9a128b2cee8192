import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BookCover } from '@/components/books/BookCover';
import { ShelfEdge } from '@/components/shelves/ShelfEdge';
import { useBookQuery } from '@/queries/bookQueries';
import { COVER_HEIGHT_RATIO } from '@/themes/placeholderCover';

const COVER_WIDTH = 80;

function CoverPreview({ bookId }: { bookId: string }): ReactNode {
  const { data: book } = useBookQuery(bookId);
  return book && <BookCover book={book} width={COVER_WIDTH} />;
}

/** The current covers of `bookIds`, on a shelf edge. */
export function CoverPreviewRow({ bookIds }: { bookIds: string[] }): ReactNode {
  return (
    <View aria-hidden>
      <View
        className="flex-row gap-2.5 px-2.5"
        style={{ height: COVER_WIDTH * COVER_HEIGHT_RATIO }}
      >
        {bookIds.map((bookId) => (
          <CoverPreview key={bookId} bookId={bookId} />
        ))}
      </View>
      <ShelfEdge />
    </View>
  );
}
