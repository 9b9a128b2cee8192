import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { useTabBarInset } from '@/components/layout/useTabBarInset';
import { ErrorState } from '@/components/states/ErrorState';
import { Skeleton } from '@/components/states/Skeleton';
import { getLocalYear } from '@/domain/localDate';
import { useToday } from '@/stores/useClockValue';

import { StatsCards } from '../components/StatsCards';
import { YearPicker } from '../components/YearPicker';
import { useStatsQuery } from '../hooks/useStatsQuery';

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const paddingBottom = useTabBarInset();
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const year = selectedYear ?? getLocalYear(today);
  const statsQuery = useStatsQuery(year, today);

  return (
    <Screen>
      <TabHeader title={t('tabs.Stats')}>
        <YearPicker year={year} onChange={setSelectedYear} />
      </TabHeader>
      {/* The goal sheet is a descendant, so its buttons need taps while the keyboard is open. */}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
        <View className="grow gap-3 px-5" style={{ paddingBottom }}>
          {statsQuery.isPending && <Skeleton blockHeights={[146, 210, 76, 76, 180]} />}
          {statsQuery.isError && <ErrorState onRetry={statsQuery.refetch} />}
          {statsQuery.isSuccess && <StatsCards {...statsQuery.data} today={today} />}
        </View>
      </ScrollView>
    </Screen>
  );
}
