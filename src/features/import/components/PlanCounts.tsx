import Bookshelf01Icon from '@hugeicons/core-free-icons/Bookshelf01Icon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_ICONS } from '@/components/books/statusIcons';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { countRowsByStatus, type ImportPlan } from '../plan/importPlan';

export function PlanCounts({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocalization();
  const statusCounts = countRowsByStatus(plan.newRows);
  const rows = [
    { icon: STATUS_ICONS.finished, label: t('status.finished'), count: statusCounts.finished },
    { icon: STATUS_ICONS.reading, label: t('status.reading'), count: statusCounts.reading },
    { icon: STATUS_ICONS.want, label: t('status.want'), count: statusCounts.want },
    { icon: STATUS_ICONS.dnf, label: t('import.didNotFinish'), count: statusCounts.dnf },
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
