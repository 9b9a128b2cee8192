import { useTranslation } from 'react-i18next';

import type { PastRead } from '@/domain/book';
import { useLocalization } from '@/i18n/LocalizationProvider';

export type ReadDates = Pick<PastRead, 'startedAt' | 'finishedAt'>;

interface ReadDescription {
  label: string;
  description?: string;
}

/** Returns a function that describes a finished read by the dates that it has. */
export function useReadDescription(): (dates: ReadDates) => ReadDescription {
  const { t } = useTranslation();
  const { formatDate, formatDetails } = useLocalization();
  return ({ startedAt, finishedAt }) => ({
    label: finishedAt
      ? t('bookDetail.finishedOn', { date: formatDate(finishedAt) })
      : formatDetails([t('status.finished'), t('dateField.empty')]),
    description: startedAt ? t('bookDetail.startedOn', { date: formatDate(startedAt) }) : undefined,
  });
}
