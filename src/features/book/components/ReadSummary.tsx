import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconData } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/themes/useFontScale';
import { useIsNarrowWindow } from '@/themes/useIsNarrowWindow';

interface ReadSummaryProps {
  icon: IconData;
  title: string;
  captions: string[];
  endAccessory?: ReactNode;
}

/** The head of a card that describes a read without a page stepper. */
export function ReadSummary({ icon, title, captions, endAccessory }: ReadSummaryProps): ReactNode {
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <View className="flex-row items-center gap-3">
      {!isLargeText && !isNarrowWindow && <Icon icon={icon} size={30} color="accent" />}
      <View className="flex-1">
        <Text variant="subheading">{title}</Text>
        {captions.map((caption) => (
          <Text key={caption} variant="footnote" color="textSecondary">
            {caption}
          </Text>
        ))}
      </View>
      {endAccessory}
    </View>
  );
}
