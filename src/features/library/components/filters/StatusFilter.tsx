import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnderlineTabs } from '@/components/controls/UnderlineTabs';
import type { BookStatus } from '@/domain/book';
import type { StatusCounts } from '@/domain/library';

const TAB_VALUES = ['all', 'reading', 'want', 'finished', 'dnf'] as const;

interface StatusFilterProps {
  status: BookStatus | undefined;
  counts: StatusCounts;
  onChange(status: BookStatus | undefined): void;
}

export function StatusFilter({ status, counts, onChange }: StatusFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <UnderlineTabs
      label={t('library.status')}
      options={TAB_VALUES.map((value) => ({
        value,
        label: value === 'all' ? t('library.allStatuses') : t(`status.${value}`),
        count: counts[value],
      }))}
      value={status ?? 'all'}
      onChange={(value) => onChange(value === 'all' ? undefined : value)}
    />
  );
}
