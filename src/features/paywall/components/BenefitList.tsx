import Bookshelf01Icon from '@hugeicons/core-free-icons/Bookshelf01Icon';
import ChartColumnIcon from '@hugeicons/core-free-icons/ChartColumnIcon';
import DashboardSquare01Icon from '@hugeicons/core-free-icons/DashboardSquare01Icon';
import FileExportIcon from '@hugeicons/core-free-icons/FileExportIcon';
import Share08Icon from '@hugeicons/core-free-icons/Share08Icon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconParagraph } from '@/components/layout/IconParagraph';
import { FREE_BOOK_LIMIT } from '@/domain/entitlement';

const BENEFITS = [
  ['books', Bookshelf01Icon],
  ['stats', ChartColumnIcon],
  ['widgets', DashboardSquare01Icon],
  ['card', Share08Icon],
  ['export', FileExportIcon],
] as const;

export function BenefitList(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5 px-2">
      {BENEFITS.map(([name, icon]) => (
        <IconParagraph
          key={name}
          icon={icon}
          title={t(`paywall.benefits.${name}.title`)}
          description={t(`paywall.benefits.${name}.description`, { limit: FREE_BOOK_LIMIT })}
        />
      ))}
    </View>
  );
}
