import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import type { BookStatus } from '@/domain/book';

const STATUS_TONES = {
  want: 'neutral',
  reading: 'brand',
  finished: 'success',
  dnf: 'neutral',
} as const;

export function StatusChip({ status }: { status: BookStatus }): ReactNode {
  const { t } = useTranslation();
  return <Chip label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
