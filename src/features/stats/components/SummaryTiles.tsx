import BookOpen01Icon from '@hugeicons/core-free-icons/BookOpen01Icon';
import Flag02Icon from '@hugeicons/core-free-icons/Flag02Icon';
import RulerIcon from '@hugeicons/core-free-icons/RulerIcon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdaptiveRow } from '@/components/layout/AdaptiveRow';
import type { YearStats } from '@/database/stats/yearStats';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { ProStatTile, StatTile } from './StatTile';

interface SummaryTilesProps {
  stats: YearStats;
  isCurrentYear: boolean;
}

export function SummaryTiles({ stats, isCurrentYear }: SummaryTilesProps): ReactNode {
  const { t } = useTranslation();
  const { formatDecimal, formatNumber, formatPercent } = useLocalization();
  const { averageRating, pagesPerWeek, finishRate, averagePageCount } = stats;

  return (
    <>
      <AdaptiveRow>
        <StatTile
          label={t('stats.averageRating')}
          value={averageRating === null ? null : formatDecimal(averageRating)}
        />
        <ProStatTile
          label={t('stats.pagesPerWeek')}
          value={formatNumber(pagesPerWeek)}
          period={isCurrentYear ? undefined : t('stats.lastWeek')}
          icon={BookOpen01Icon}
        />
      </AdaptiveRow>
      <AdaptiveRow>
        <ProStatTile
          label={t('stats.finishRate')}
          value={finishRate === null ? null : formatPercent(100 * finishRate)}
          icon={Flag02Icon}
        />
        <ProStatTile
          label={t('stats.averageLength')}
          value={averagePageCount === null ? null : formatNumber(Math.round(averagePageCount))}
          icon={RulerIcon}
        />
      </AdaptiveRow>
    </>
  );
}
