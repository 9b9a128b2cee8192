import BookDashedIcon from '@hugeicons/core-free-icons/BookDashedIcon';
import Bookmark02Icon from '@hugeicons/core-free-icons/Bookmark02Icon';
import BookOpen01Icon from '@hugeicons/core-free-icons/BookOpen01Icon';
import Bookshelf01Icon from '@hugeicons/core-free-icons/Bookshelf01Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { countRowsByStatus, type ImportPlan } from '../plan/importPlan';

export function PlanCounts({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocalization();
  const statusCounts = countRowsByStatus(plan.newRows);
  const rows = [
    { icon: Tick02Icon, label: t('status.finished'), count: statusCounts.finished },
    { icon: BookOpen01Icon, label: t('status.reading'), count: statusCounts.reading },
    { icon: Bookmark02Icon, label: t('status.want'), count: statusCounts.want },
    { icon: BookDashedIcon, label: t('import.didNotFinish'), count: statusCounts.dnf },
    { icon: Bookshelf01Icon, label: t('import.newShelves'), count: plan.newShelfCount },
  ];

  return (
    <ListGroup>
      {rows.map(({ icon, label, count }) => (
        <ListRow key={label} icon={icon} label={label} value={formatNumber(count)} />
      ))}
    </ListGroup>
  );
}
