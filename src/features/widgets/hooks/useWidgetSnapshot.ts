import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { findCurrentBook } from '@/database/bookReads';
import { getGoalProgress } from '@/database/goalRepository';
import { getProDeadline } from '@/domain/entitlement';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useDatabase } from '@/queries/DatabaseContext';
import { DATABASE_KEY } from '@/queries/queryClient';
import { getCoverUri } from '@/services/coverFiles';
import { useServices } from '@/services/ServicesContext';
import type { WidgetSnapshot } from '@/services/widgets';
import { useStores } from '@/stores/stores';
import { useClockValue } from '@/stores/useClockValue';
import { useIsPro } from '@/stores/useIsPro';
import { useSetting } from '@/stores/useSetting';

import { buildWidgetSnapshot } from '../buildWidgetSnapshot';

/**
 * Returns the snapshot, or undefined until the database has been read. The query shares structure
 * between results of `select`, so the snapshot keeps its identity until its contents change.
 */
export function useWidgetSnapshot(): WidgetSnapshot | undefined {
  const { t } = useTranslation();
  const localization = useLocalization();
  const { files } = useServices();
  const database = useDatabase();
  const [themePreference] = useSetting('theme');
  const entitlement = useStore(useStores().entitlement);
  const isPro = useIsPro();
  const year = useClockValue((now) => now.getFullYear());

  const snapshotQuery = useQuery({
    queryKey: [DATABASE_KEY, 'widgets', year],
    queryFn: async () => ({
      currentBook: await findCurrentBook(database),
      goalProgress: await getGoalProgress(database, year),
      nextYearGoalProgress: await getGoalProgress(database, year + 1),
    }),
    select(records) {
      const coverPath = records.currentBook?.coverPath;
      return buildWidgetSnapshot({
        ...records,
        coverUri: coverPath ? getCoverUri(files, coverPath) : null,
        year,
        proDeadline: isPro ? getProDeadline(entitlement) : null,
        themePreference,
        localization: { ...localization, t },
      });
    },
  });
  return snapshotQuery.data;
}
