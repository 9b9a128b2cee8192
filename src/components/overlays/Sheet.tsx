import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import { useIsFocused } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type HostInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/controls/IconButton';
import { Text } from '@/components/Text';

import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. Render it conditionally: it is open while it is mounted. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const titleRef = useRef<HostInstance>(null);
  const isScreenFocused = useIsFocused();

  // A deep link can cover the screen while its sheet is open. The sheet returns with the screen.
  if (!isScreenFocused) return null;
  return (
    <Overlay label={title} titleRef={titleRef} position="bottom" onClose={onClose}>
      <View
        className="shrink rounded-t-tabBar border border-b-0 border-divider bg-card"
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-2 pb-2 pe-2 ps-5 pt-3">
          <Text
            ref={titleRef}
            role="heading"
            variant="heading"
            numberOfLines={3}
            className="flex-1"
          >
            {title}
          </Text>
          <IconButton
            label={t('common.close')}
            icon={Cancel01Icon}
            color="textSecondary"
            onPress={onClose}
          />
        </View>
        <ScrollView
          className="grow-0"
          contentContainerClassName="gap-4 px-5 pb-4"
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          {children}
        </ScrollView>
        {footer && <View className="gap-3 px-5 pb-4">{footer}</View>}
      </View>
    </Overlay>
  );
}
