import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Text } from '@/components/Text';

export interface StackHeaderProps {
  title?: string;
  /** `close` for a screen that slides up, `back` for one that slides in from the side. */
  exit: 'back' | 'close';
  actions?: ReactNode;
}

export function StackHeader({ title, exit, actions }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="min-h-14 flex-row items-center px-2.5">
      <IconButton
        label={t(`common.${exit}`)}
        icon={exit === 'back' ? ArrowLeft01Icon : Cancel01Icon}
        size={24}
        isDirectional
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1">
        {title !== undefined && (
          <Text role="heading" variant="subheading" align="center">
            {title}
          </Text>
        )}
      </View>
      <View className="min-w-11 flex-row">{actions}</View>
    </View>
  );
}
