import Shield01Icon from '@hugeicons/core-free-icons/Shield01Icon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/layout/Card';
import { IconParagraph } from '@/components/layout/IconParagraph';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useLibraryTotalsQuery } from '@/queries/bookQueries';

export function LibrarySummaryCard(): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useLocalization();
  const totalsQuery = useLibraryTotalsQuery();

  function describeTotals(): string {
    if (totalsQuery.isPending) return t('common.loading');
    if (totalsQuery.isError) return t('errors.readFailedTitle');
    const { bookCount, quoteCount, sessionCount } = totalsQuery.data;
    return formatList([
      t('common.bookCount', { count: bookCount }),
      t('settings.quoteCount', { count: quoteCount }),
      t('settings.sessionCount', { count: sessionCount }),
    ]);
  }

  return (
    <Card>
      <IconParagraph
        icon={Shield01Icon}
        title={t('settings.privacyPromise')}
        description={describeTotals()}
      />
    </Card>
  );
}
