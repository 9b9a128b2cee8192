import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookCover } from '@/components/books/BookCover';
import { ListRow } from '@/components/layout/ListRow';

import type { FailedRow, SkippedRow } from '../plan/importPlan';

const COVER_WIDTH = 22;

export interface OmittedRowItemProps {
  row: SkippedRow | FailedRow;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card. Each row draws its own part of the border, because the list is virtualised. */
export function OmittedRowItem({ row, isFirst, isLast }: OmittedRowItemProps): ReactNode {
  const { t } = useTranslation();
  const reason = t(`import.reason.${row.reason}`);

  return (
    <View
      className={clsx(
        'border-x border-divider bg-card px-4',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card border-b',
      )}
    >
      {!isFirst && <View className="h-px bg-divider" />}
      {'title' in row ? (
        <ListRow
          startAccessory={<BookCover book={row} width={COVER_WIDTH} />}
          label={row.title}
          value={reason}
        />
      ) : (
        <ListRow
          label={t('import.row', { rowNumber: row.rowNumber })}
          description={row.excerpt}
          value={reason}
        />
      )}
    </View>
  );
}
