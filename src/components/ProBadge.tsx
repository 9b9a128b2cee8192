import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from './Text';

export function ProBadge(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="rounded-full border border-accent px-2 py-0.5">
      <Text variant="overline" color="accent">
        {t('common.pro')}
      </Text>
    </View>
  );
}
