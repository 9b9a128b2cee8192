import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { StackHeader } from '@/components/layout/StackHeader';
import { Text } from '@/components/Text';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { OmittedRowItem, type OmittedRowItemProps } from './OmittedRowItem';

interface RowSection {
  title: string;
  rows: OmittedRowItemProps['row'][];
}

type ListItem =
  { type: 'heading'; title: string; rowCount: number } | ({ type: 'row' } & OmittedRowItemProps);

function toListItems({ title, rows }: RowSection): ListItem[] {
  if (rows.length === 0) return [];
  const rowItems = rows.map((row, index): ListItem => ({
    type: 'row',
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  return [{ type: 'heading', title, rowCount: rows.length }, ...rowItems];
}

interface RowReportLayoutProps {
  sections: RowSection[];
  footer: ReactNode;
  children: ReactNode;
}

/** A screen with `children` above a virtualised list of the rows that the import omits. */
export function RowReportLayout({ sections, footer, children }: RowReportLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatNumber } = useLocalization();

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === 'row') return <OmittedRowItem {...item} />;
    return (
      <Text role="heading" variant="overline" color="textSecondary" className="pb-2 pt-5">
        {formatDetails([item.title, formatNumber(item.rowCount)])}
      </Text>
    );
  }

  return (
    <Screen>
      <StackHeader title={t('settings.importCsv')} exit="close" />
      <FlashList
        data={sections.flatMap(toListItems)}
        keyExtractor={(item) => (item.type === 'row' ? String(item.row.rowNumber) : item.title)}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListHeaderComponent={<View className="gap-4">{children}</View>}
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: 24 }}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <ScreenFooter>{footer}</ScreenFooter>
    </Screen>
  );
}
