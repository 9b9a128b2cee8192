import BookOpen01Icon from '@hugeicons/core-free-icons/BookOpen01Icon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

export function EmptyCollage(): ReactNode {
  const { t } = useTranslation();
  const blankCover = <View className="h-[84px] w-14 rounded-cover bg-controlBackground" />;

  return (
    <View className="gap-5 py-4">
      <View className="flex-row items-end justify-center gap-2">
        {blankCover}
        <View className="h-[120px] w-20 items-center justify-center rounded-cover border border-accent">
          <Icon icon={BookOpen01Icon} size={30} color="accent" />
        </View>
        {blankCover}
      </View>
      <Text color="textSecondary" align="center">
        {t('stats.noBooks')}
      </Text>
    </View>
  );
}
