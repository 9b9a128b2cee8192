import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/states/ErrorState';
import { listActiveYears } from '@/database/stats/yearStats';
import { getLocalYear } from '@/domain/localDate';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useDatabaseQuery } from '@/queries/useDatabaseQuery';
import { useToday } from '@/stores/useClockValue';

import { OptionSheet } from './OptionSheet';
import { Sheet } from './Sheet';

interface YearSheetProps {
  year: number;
  onChange(year: number): void;
  onClose(): void;
}

/** Offers `year`, the current year and each year with reading activity, latest first. */
export function YearSheet({ year, onChange, onClose }: YearSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDigits } = useLocalization();
  const currentYear = getLocalYear(useToday());
  const yearsQuery = useDatabaseQuery(['activeYears'], listActiveYears);

  if (yearsQuery.isPending) return null;
  if (yearsQuery.isError) {
    return (
      <Sheet title={t('stats.year')} onClose={onClose}>
        <ErrorState onRetry={yearsQuery.refetch} />
      </Sheet>
    );
  }

  const years = [...new Set([year, currentYear, ...yearsQuery.data])].sort(
    (left, right) => right - left,
  );
  return (
    <OptionSheet
      label={t('stats.year')}
      options={years.map((value) => ({ value, label: formatDigits(value) }))}
      value={year}
      onChange={onChange}
      onClose={onClose}
    />
  );
}
