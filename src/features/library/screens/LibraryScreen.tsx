import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { ErrorState } from '@/components/states/ErrorState';
import { Skeleton } from '@/components/states/Skeleton';
import type { LibraryParams } from '@/domain/routeParams';
import { useIsLargeText } from '@/themes/useFontScale';
import { useIsNarrowWindow } from '@/themes/useIsNarrowWindow';

import { AddBookButton, useAddBookButtonInset } from '../components/AddBookButton';
import { EmptyLibrary } from '../components/EmptyLibrary';
import { LibraryContent } from '../components/LibraryContent';
import { useLibraryOverviewQuery } from '../hooks/libraryQueries';
import { SCREEN_MARGIN } from '../libraryLayout';

type LibraryScreenProps = BottomTabScreenProps<{ Library: LibraryParams | undefined }, 'Library'>;

export function LibraryScreen({ route, navigation }: LibraryScreenProps): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useAddBookButtonInset();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const overviewQuery = useLibraryOverviewQuery(route.params?.shelfId);

  if (overviewQuery.isSuccess && overviewQuery.data.bookCount > 0) {
    return (
      <Screen>
        <LibraryContent
          overview={overviewQuery.data}
          status={route.params?.status}
          onFilterChange={(filter) => navigation.setParams(filter)}
        />
      </Screen>
    );
  }

  // Where the empty state fills the screen, a floating button would cover its text.
  const canFloatButton = !isLargeText && !isNarrowWindow;
  return (
    <Screen>
      <TabHeader title={t('tabs.Library')}>
        {overviewQuery.isSuccess && !canFloatButton && <AddBookButton isFloating={false} />}
      </TabHeader>
      <ScrollView
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      >
        {overviewQuery.isPending && <Skeleton blockHeights={[152, 72, 160, 160]} />}
        {overviewQuery.isError && <ErrorState onRetry={overviewQuery.refetch} />}
        {overviewQuery.isSuccess && <EmptyLibrary />}
      </ScrollView>
      {overviewQuery.isSuccess && canFloatButton && <AddBookButton />}
    </Screen>
  );
}
