import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconData } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/themes/useFontScale';

interface IconParagraphProps {
  icon: IconData;
  title: string;
  subtitle?: string;
  description: string;
}

/** A titled paragraph beside an icon. A screen reader reads it as one element. */
export function IconParagraph({
  icon,
  title,
  subtitle,
  description,
}: IconParagraphProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View accessible className={isLargeText ? 'gap-2' : 'flex-row gap-4'}>
      <View className="pt-2">
        <Icon icon={icon} size={26} color="accent" />
      </View>
      <View className="shrink grow">
        <Text font="strong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="brandText" className="mb-1">
            {subtitle}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
    </View>
  );
}
