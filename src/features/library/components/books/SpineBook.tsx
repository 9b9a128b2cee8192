import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { ArtworkText } from '@/components/ArtworkText';
import { Spine } from '@/components/shelves/Spine';
import { COVER_FOIL_COLOR, getPlaceholderDesign } from '@/themes/placeholderCover';

import { getSpineHeight, getSpineScale, getSpineWidth } from '../../libraryLayout';

import { BookPressable, type BookItemProps } from './BookPressable';
import { SelectionMark } from './SelectionMark';

/** The part of the spine's height that the foil bands occupy. */
const BANDS_HEIGHT = 32;
const MAX_SHORT_TITLE_LENGTH = 15;
const FONT_SIZES = { shortTitle: 13, longTitle: 11 };
const LINE_HEIGHT_RATIO = 1.2;

export const SpineBook = memo(function SpineBook({
  fontScale,
  ...props
}: BookItemProps & { fontScale: number }): ReactNode {
  const { title, pageCount } = props.book;
  const width = getSpineWidth(pageCount, fontScale);
  const height = getSpineHeight(title, fontScale);
  const isShortTitle = title.length <= MAX_SHORT_TITLE_LENGTH;
  const fontSize =
    (isShortTitle ? FONT_SIZES.shortTitle : FONT_SIZES.longTitle) * getSpineScale(fontScale);
  const lineHeight = Math.floor(fontSize * LINE_HEIGHT_RATIO);

  return (
    <BookPressable
      {...props}
      className={clsx('items-center', props.isSelected === false && 'opacity-60')}
    >
      <Spine width={width} height={height} color={getPlaceholderDesign(title).color}>
        <View style={{ width: height - BANDS_HEIGHT, transform: [{ rotate: '90deg' }] }}>
          <ArtworkText
            fontSize={fontSize}
            color={COVER_FOIL_COLOR}
            numberOfLines={Math.floor(width / lineHeight)}
            style={{ lineHeight }}
          >
            {title}
          </ArtworkText>
        </View>
      </Spine>
      {props.isSelected && <SelectionMark isSelected className="absolute -top-2" />}
    </BookPressable>
  );
});
