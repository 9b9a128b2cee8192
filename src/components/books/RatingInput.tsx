import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';

import { MAX_RATING, RATING_STEP } from '@/domain/book';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { RatingStars } from './RatingStars';

interface RatingInputProps {
  value: number | null;
  onChange(value: number | null): void;
  starSize?: number;
}

/** A tap on either half of a star sets that rating. A tap on the current rating clears it. */
export function RatingInput({ value, onChange, starSize = 44 }: RatingInputProps): ReactNode {
  const { t } = useTranslation();
  const { isRightToLeft } = useLocalization();
  const width = starSize * MAX_RATING;

  function selectTappedRating({ nativeEvent }: GestureResponderEvent): void {
    const offset = isRightToLeft ? width - nativeEvent.locationX : nativeEvent.locationX;
    const stepCount = Math.max(1, Math.ceil(offset / (starSize * RATING_STEP)));
    const rating = Math.min(MAX_RATING, stepCount * RATING_STEP);
    onChange(rating === value ? null : rating);
  }

  function adjustRating(delta: number): void {
    const rating = Math.min(MAX_RATING, (value ?? 0) + delta);
    onChange(rating > 0 ? rating : null);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('rating.label')}
      // The native value must be an integer, so it counts half stars.
      aria-valuemin={0}
      aria-valuemax={MAX_RATING / RATING_STEP}
      aria-valuenow={(value ?? 0) / RATING_STEP}
      aria-valuetext={value === null ? t('rating.none') : t('rating.value', { rating: value })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        adjustRating(nativeEvent.actionName === 'increment' ? RATING_STEP : -RATING_STEP)
      }
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectTappedRating}
      className="min-h-11 justify-center"
      style={{ width }}
    >
      <RatingStars rating={value} starSize={starSize} />
    </View>
  );
}
