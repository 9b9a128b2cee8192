import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { CoverFields } from '@/domain/book';
import { getCoverUri } from '@/services/coverFiles';
import { useServices } from '@/services/ServicesContext';
import { COVER_HEIGHT_RATIO } from '@/themes/placeholderCover';
import { SHADOWS } from '@/themes/themes';
import { useTheme } from '@/themes/ThemeScope';

import { PlaceholderCover } from './PlaceholderCover';

export const COVER_WIDTHS = { thumbnail: 40, row: 64, grid: 106, detail: 116 };

interface CoverImageProps {
  title: string;
  /** Null, or a URI that fails to load, shows the placeholder. */
  imageUri: string | null;
  width: number;
  /** Called after the image has loaded or failed. Not called when `imageUri` is null. */
  onLoadEnd?: () => void;
}

/** A decorative cover from any URI. */
export function CoverImage({ title, imageUri, width, onLoadEnd }: CoverImageProps): ReactNode {
  const { radii } = useTheme();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const size = { width, height: width * COVER_HEIGHT_RATIO };

  return (
    <View
      aria-hidden
      className="overflow-hidden bg-controlBackground"
      style={[size, SHADOWS.cover, { borderRadius: Math.min(radii.cover, width / 10) }]}
    >
      {imageUri === null || imageUri === failedUri ? (
        <PlaceholderCover title={title} width={width} />
      ) : (
        <Image
          source={{ uri: imageUri }}
          recyclingKey={imageUri}
          cachePolicy="memory"
          contentFit="cover"
          style={size}
          onError={() => setFailedUri(imageUri)}
          onLoadEnd={onLoadEnd}
        />
      )}
    </View>
  );
}

/** Returns the URI that displays the stored cover `coverPath`. */
export function useCoverImageUri(coverPath: string | null): string | null {
  const { files } = useServices();
  return coverPath === null ? null : files.getDisplayUri(getCoverUri(files, coverPath));
}

/** The stored cover of `book`, or its placeholder. Never uses the network. */
export function BookCover({
  book,
  ...props
}: { book: CoverFields } & Pick<CoverImageProps, 'width' | 'onLoadEnd'>): ReactNode {
  return <CoverImage title={book.title} imageUri={useCoverImageUri(book.coverPath)} {...props} />;
}
