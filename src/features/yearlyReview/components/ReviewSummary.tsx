import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import type { YearlyReview } from '@/domain/stats';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { listHighlights, listTotals } from '../reviewContent';

/** Repeats the card's figures in text that follows the system text size. */
export function ReviewSummary({ review }: { review: YearlyReview }): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatNumber } = useLocalization();
  const totals = listTotals(review, t);
  if (totals.length === 0) return null;

  return (
    <ListGroup>
      {totals.map(({ count, unit }) => (
        <ListRow key={unit} label={formatNumber(count)} description={unit} />
      ))}
      {listHighlights(review, t).map(({ label, book, detail }) => (
        <ListRow key={label} label={label} description={formatDetails([book.title, detail])} />
      ))}
    </ListGroup>
  );
}
