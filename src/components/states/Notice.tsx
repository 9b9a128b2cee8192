import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconData } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';

/** An inline message that stays on the screen. It is announced when it appears. */
export function Notice({
  message,
  icon = AlertCircleIcon,
}: {
  message: string;
  icon?: IconData;
}): ReactNode {
  useAnnouncement(message);
  return (
    <View className="flex-row gap-2.5 rounded-control bg-brandTint p-3">
      <Icon icon={icon} size={20} color="brandText" />
      <Text role="alert" variant="caption" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
