import { MAX_RATING } from '@/domain/book';

const CELL_SIZE = 24;
/** Relative paths that start at the top point of a star. */
const HALF_STAR_PATH = 'l-2.9 6-6.6 .9 4.8 4.6-1.2 6.6 5.9-3.2';
const STAR_PATH = `${HALF_STAR_PATH} 5.9 3.2-1.2-6.6 4.8-4.6-6.6-.9`;
const STAR_INDEXES = Array.from({ length: MAX_RATING }, (_, index) => index);

export const RATING_VIEW_BOX = `0 0 ${CELL_SIZE * MAX_RATING} ${CELL_SIZE}`;

/** Returns SVG path data for the whole and half stars of `rating`, in `RATING_VIEW_BOX`. */
export function getRatingPath(rating: number): string {
  return STAR_INDEXES.filter((index) => index < rating)
    .map(
      (index) =>
        `M${(index + 0.5) * CELL_SIZE} 2.6${index + 1 <= rating ? STAR_PATH : HALF_STAR_PATH}z`,
    )
    .join('');
}
