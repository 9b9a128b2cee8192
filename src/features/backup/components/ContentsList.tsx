import BookOpen01Icon from '@hugeicons/core-free-icons/BookOpen01Icon';
import Bookshelf01Icon from '@hugeicons/core-free-icons/Bookshelf01Icon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import QuoteDownIcon from '@hugeicons/core-free-icons/QuoteDownIcon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { useLocalization } from '@/i18n/LocalizationProvider';

import type { LibraryContents } from '../libraryContents';

/** Lists the book count and each other count that is not zero. */
export function ContentsList({ contents }: { contents: LibraryContents }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocalization();
  const { rowCounts, coverCount } = contents;
  const optionalRows = [
    { icon: Bookshelf01Icon, label: t('tabs.Shelves'), count: rowCounts.shelves },
    { icon: QuoteDownIcon, label: t('backup.contents.quotes'), count: rowCounts.quotes },
    { icon: Clock01Icon, label: t('backup.contents.sessions'), count: rowCounts.sessions },
    { icon: Image01Icon, label: t('backup.contents.covers'), count: coverCount },
  ];
  const rows = [
    { icon: BookOpen01Icon, label: t('backup.contents.books'), count: rowCounts.books },
    ...optionalRows.filter(({ count }) => count > 0),
  ];

  return (
    <ListGroup>
      {rows.map(({ icon, label, count }) => (
        <ListRow key={label} icon={icon} label={label} value={formatNumber(count)} />
      ))}
    </ListGroup>
  );
}
