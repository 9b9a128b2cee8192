import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BookCover } from '@/components/books/BookCover';
import type { CoverFields } from '@/domain/book';
import { SHELF_COVER_COUNT } from '@/domain/shelf';
import { COVER_HEIGHT_RATIO } from '@/themes/placeholderCover';
import { useIsNarrowWindow } from '@/themes/useIsNarrowWindow';

const REGULAR_LAYOUT = { stackWidth: 92, frontWidth: 52, offsetStep: 26 };
const NARROW_LAYOUT = { stackWidth: 58, frontWidth: 42, offsetStep: 14 };
/** Each cover is this much narrower than the one in front of it. */
const WIDTH_STEP = 6;

function CoverSlot({ cover, width }: { cover: CoverFields | undefined; width: number }): ReactNode {
  if (cover) return <BookCover book={cover} width={width} />;
  return (
    <View
      className="rounded-cover border border-outline/40 bg-controlBackground"
      style={{ width, height: width * COVER_HEIGHT_RATIO }}
    />
  );
}

/** Overlapping covers with the first in front. Blank covers fill the remaining slots. */
export function CoverStack({ covers }: { covers: CoverFields[] }): ReactNode {
  const isNarrowWindow = useIsNarrowWindow();
  const { stackWidth, frontWidth, offsetStep } = isNarrowWindow ? NARROW_LAYOUT : REGULAR_LAYOUT;

  return (
    <View aria-hidden style={{ width: stackWidth, height: frontWidth * COVER_HEIGHT_RATIO }}>
      {Array.from({ length: SHELF_COVER_COUNT }, (_, index) => (
        <View
          key={index}
          className="absolute bottom-0"
          style={{ start: index * offsetStep, zIndex: SHELF_COVER_COUNT - index }}
        >
          <CoverSlot cover={covers[index]} width={frontWidth - index * WIDTH_STEP} />
        </View>
      ))}
    </View>
  );
}
