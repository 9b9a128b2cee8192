import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const VERTICAL_PADDING = 12;

/** Holds a screen's main actions above the home indicator, or above the keyboard while it is open. */
export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, VERTICAL_PADDING);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - VERTICAL_PADDING }}>
      <View
        className="gap-2 border-t border-divider bg-background px-5"
        style={{ paddingTop: VERTICAL_PADDING, paddingBottom }}
        {...props}
      />
    </KeyboardStickyView>
  );
}
