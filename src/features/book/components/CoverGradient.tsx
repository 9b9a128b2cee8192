import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCoverImageUri } from '@/components/books/BookCover';
import type { CoverFields } from '@/domain/book';
import { getPlaceholderDesign } from '@/themes/placeholderCover';
import { useTheme } from '@/themes/ThemeScope';

import { COVER_TINT_HEIGHT, getTintOpacity } from '../coverTint';

/** Tints the top of the screen with the blurred cover, or with the placeholder's colour. */
export function CoverGradient({ book }: { book: CoverFields }): ReactNode {
  const theme = useTheme();
  const { background } = theme.colors;
  const imageUri = useCoverImageUri(book.coverPath);

  return (
    <View
      aria-hidden
      className="absolute top-0 w-full overflow-hidden"
      style={{ height: COVER_TINT_HEIGHT }}
    >
      {imageUri === null ? (
        <View
          className="flex-1"
          style={{
            backgroundColor: getPlaceholderDesign(book.title).color,
            opacity: getTintOpacity(theme, 'placeholder'),
          }}
        />
      ) : (
        <Image
          source={{ uri: imageUri }}
          blurRadius={40}
          cachePolicy="memory"
          contentFit="cover"
          style={{ flex: 1, opacity: getTintOpacity(theme, 'image') }}
        />
      )}
      <LinearGradient colors={[`${background}00`, background]} style={StyleSheet.absoluteFill} />
    </View>
  );
}
