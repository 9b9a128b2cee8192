import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { StackHeader, type StackHeaderProps } from './StackHeader';

/** Keeps a field's error visible below its caret. */
const CARET_MARGIN = 48;

interface StackScreenProps extends StackHeaderProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** A header, scrolling content and an optional footer. The keyboard covers neither field nor footer. */
export function StackScreen({ footer, children, ...headerProps }: StackScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      <StackHeader {...headerProps} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : insets.bottom }}
      >
        <View className="grow gap-4 px-5 pb-6 pt-1">{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <ScreenFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      )}
    </Screen>
  );
}
