import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/components/Text';
import type { LibraryBook } from '@/domain/library';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useIsLargeText } from '@/themes/useFontScale';

type CaptionSize = 'small' | 'medium' | 'large';

const TEXT_PROPS: Record<CaptionSize, { title: TextProps; authors: TextProps }> = {
  small: { title: { variant: 'caption', font: 'strong' }, authors: { variant: 'footnote' } },
  medium: { title: { variant: 'subheading' }, authors: { variant: 'caption' } },
  large: { title: { variant: 'heading' }, authors: { variant: 'caption' } },
};

/** The title and authors of `book`, truncated after twice as many lines at large text sizes. */
export function BookCaption({ book, size }: { book: LibraryBook; size: CaptionSize }): ReactNode {
  const { formatList } = useLocalization();
  const isLargeText = useIsLargeText();
  return (
    <>
      <Text {...TEXT_PROPS[size].title} numberOfLines={isLargeText ? 4 : 2}>
        {book.title}
      </Text>
      {book.authors.length > 0 && (
        <Text
          {...TEXT_PROPS[size].authors}
          color="textSecondary"
          numberOfLines={isLargeText ? 2 : 1}
        >
          {formatList(book.authors)}
        </Text>
      )}
    </>
  );
}
