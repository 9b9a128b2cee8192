import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/components/useAnnouncement';
import { useLocalization } from '@/i18n/LocalizationProvider';

import type { PlannedFile } from '../hooks/useCsvFile';

import { ImportHeadline } from './ImportHeadline';

interface FileHeadlineProps {
  file: PlannedFile;
  bookCount: number;
  captionKey: 'import.readyCaption' | 'import.addedCaption';
}

/** Shows and announces how many books the file gives. */
export function FileHeadline({ file, bookCount, captionKey }: FileHeadlineProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatNumber } = useLocalization();
  const figure = bookCount > 0 ? formatNumber(bookCount) : undefined;
  const caption = figure ? t(captionKey, { count: bookCount }) : t('import.nothingToImport');
  useAnnouncement(figure ? `${figure} ${caption}` : caption);

  return (
    <ImportHeadline
      figure={figure}
      caption={caption}
      details={formatDetails([file.fileName, t('import.rowCount', { count: file.plan.rowCount })])}
    />
  );
}
