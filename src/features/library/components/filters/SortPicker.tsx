import SortByDown02Icon from '@hugeicons/core-free-icons/SortByDown02Icon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pressable } from '@/components/controls/Pressable';
import { Icon } from '@/components/Icon';
import { OptionSheet } from '@/components/overlays/OptionSheet';
import { Text } from '@/components/Text';
import { LIBRARY_SORTS } from '@/domain/settings';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useSetting } from '@/stores/useSetting';

export function SortPicker(): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useLocalization();
  const [sort, setSort] = useSetting('librarySort');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View className="max-w-full">
      <Pressable
        label={formatList([t('library.sortBy'), t(`library.sort.${sort}`)])}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-11 flex-row items-center gap-1.5"
      >
        <Icon icon={SortByDown02Icon} size={18} color="textSecondary" />
        <Text variant="caption" color="textSecondary" className="shrink">
          {t(`library.sort.${sort}`)}
        </Text>
      </Pressable>
      {isSheetOpen && (
        <OptionSheet
          label={t('library.sortBy')}
          options={LIBRARY_SORTS.map((value) => ({ value, label: t(`library.sort.${value}`) }))}
          value={sort}
          onChange={setSort}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
