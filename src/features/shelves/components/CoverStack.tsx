import Bookshelf01Icon from '@hugeicons/core-free-icons/Bookshelf01Icon';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { BookCover } from '@/components/books/BookCover';
import { Icon } from '@/components/Icon';
import type { CoverFields } from '@/domain/book';
import { COVER_HEIGHT_RATIO } from '@/themes/placeholderCover';

const MIN_REGULAR_WINDOW_WIDTH = 375;
const REGULAR_LAYOUT = { stackWidth: 96, frontWidth: 52, offsetStep: 28 };
const COMPACT_LAYOUT = { stackWidth: 58, frontWidth: 42, offsetStep: 14 };
/** Each cover is this much narrower than the one in front of it. */
const WIDTH_STEP = 6;

/** Overlapping covers with the first in front, or an outline if `covers` is empty. */
export function CoverStack({ covers }: { covers: CoverFields[] }): ReactNode {
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const { stackWidth, frontWidth, offsetStep } = isCompact ? COMPACT_LAYOUT : REGULAR_LAYOUT;

  return (
    <View aria-hidden style={{ width: stackWidth, height: frontWidth * COVER_HEIGHT_RATIO }}>
      {covers.length === 0 && (
        <View
          className="h-full items-center justify-center rounded-cover border border-dashed border-outline"
          style={{ width: frontWidth }}
        >
          <Icon icon={Bookshelf01Icon} color="textSecondary" />
        </View>
      )}
      {covers.map((cover, index) => (
        <View
          key={index}
          className="absolute bottom-0"
          style={{ start: index * offsetStep, zIndex: covers.length - index }}
        >
          <BookCover book={cover} width={frontWidth - index * WIDTH_STEP} />
        </View>
      ))}
    </View>
  );
}
