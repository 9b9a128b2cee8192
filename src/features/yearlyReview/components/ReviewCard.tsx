import type { ComponentRef, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { OrnamentDivider } from '@/components/layout/OrnamentDivider';
import type { YearlyReview } from '@/domain/stats';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { listHighlights, listTotals } from '../reviewContent';

import { CardHighlight } from './CardHighlight';
import { CardText } from './CardText';
import { Collage } from './Collage';
import { EmptyCollage } from './EmptyCollage';

const SCREEN_MARGIN = 20;
const MAX_CARD_WIDTH = 400;
/** The distance from the card's edge to its content: borders, margin and padding. */
const CONTENT_INSET = 24;
/** Below this content width, the highlights are stacked. */
const MIN_HIGHLIGHT_ROW_WIDTH = 284;

interface ReviewCardProps {
  review: YearlyReview;
  /** Receives the opaque, square-cornered view that becomes the shared image. */
  captureRef: Ref<ComponentRef<typeof View>>;
}

export function ReviewCard({ review, captureRef }: ReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDigits, formatNumber } = useLocalization();
  const width = Math.min(useWindowDimensions().width - 2 * SCREEN_MARGIN, MAX_CARD_WIDTH);
  const contentWidth = width - 2 * CONTENT_INSET;
  const totals = listTotals(review, t);
  const highlights = listHighlights(review, t);

  return (
    <View
      className="self-center overflow-hidden rounded-[10px] border border-divider"
      style={{ width }}
    >
      <View ref={captureRef} collapsable={false} className="bg-card p-2">
        <View className="gap-3 rounded-sm border border-accent px-3.5 py-4">
          <View accessible role="heading" className="-mb-1">
            <CardText variant="title">{t('yearlyReview.cardTitle')}</CardText>
            <CardText variant="year">{formatDigits(review.year)}</CardText>
          </View>
          {review.finishedCount === 0 ? (
            <EmptyCollage />
          ) : (
            <Collage
              books={review.collageBooks}
              totalBookCount={review.distinctBookCount}
              width={contentWidth}
            />
          )}
          {totals.length > 0 && (
            <View className="flex-row justify-evenly gap-x-2">
              {totals.map(({ count, unit }) => (
                <View key={unit} accessible role="group" className="min-w-[28%] shrink">
                  <CardText variant="total">{formatNumber(count)}</CardText>
                  <CardText variant="detail">{unit}</CardText>
                </View>
              ))}
            </View>
          )}
          <OrnamentDivider />
          {highlights.length > 0 && (
            <View
              className={
                contentWidth < MIN_HIGHLIGHT_ROW_WIDTH
                  ? 'max-w-full gap-3 self-center'
                  : 'flex-row justify-around gap-2'
              }
            >
              {highlights.map((highlight) => (
                <CardHighlight key={highlight.label} {...highlight} />
              ))}
            </View>
          )}
          <CardText variant="appName">{t('common.appName')}</CardText>
        </View>
      </View>
    </View>
  );
}
