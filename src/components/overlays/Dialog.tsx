import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View, type HostInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonVariant } from '@/components/controls/Button';
import { Text } from '@/components/Text';

import { Overlay } from './Overlay';

/** At large text sizes the text and the buttons scroll separately, so that both are in view. */
const MAX_BUTTONS_HEIGHT_RATIO = 0.42;

export interface DialogText {
  title: string;
  message?: string;
  /** Defaults to "Cancel". Null omits the button. */
  cancelLabel?: string | null;
}

export interface DialogProps extends DialogText {
  buttons: { label: string; variant?: ButtonVariant; onPress(): void }[];
  onCancel(): void;
}

export function Dialog({ title, message, cancelLabel, buttons, onCancel }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const titleRef = useRef<HostInstance>(null);

  return (
    <Overlay label={title} titleRef={titleRef} position="center" onClose={onCancel}>
      <View
        className="mx-6 shrink rounded-tabBar border border-divider bg-card"
        style={{ marginBottom: insets.bottom + 24 }}
      >
        <ScrollView
          className="grow-0"
          contentContainerClassName="gap-2 px-5 pb-2 pt-5"
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          persistentScrollbar
        >
          <Text ref={titleRef} role="heading" variant="heading" align="center" className="mt-1">
            {title}
          </Text>
          {message !== undefined && (
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          )}
        </ScrollView>
        <ScrollView
          className="mt-3 shrink-0 grow-0"
          style={{ maxHeight: windowHeight * MAX_BUTTONS_HEIGHT_RATIO }}
          contentContainerClassName="gap-2 px-5 pb-5"
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          persistentScrollbar
        >
          {buttons.map((button) => (
            <Button key={button.label} {...button} />
          ))}
          {cancelLabel !== null && (
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={onCancel}
            />
          )}
        </ScrollView>
      </View>
    </Overlay>
  );
}
