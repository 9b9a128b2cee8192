import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeScope, useTheme } from '@/themes/ThemeScope';

import type { ViewRef } from './layer';
import { OverlayLayer } from './LayerStack';
import { OverlayWindow } from './OverlayWindow';
import { ToastOutlet } from './ToastProvider';
import { useEntryProgress } from './useEntryProgress';

const ENTRY_DISTANCE = { bottom: 160, center: 16 };
const TOP_MARGIN = 24;

interface OverlayProps {
  label: string;
  /** The heading that gets the screen reader's focus when the overlay opens. */
  titleRef: ViewRef;
  position: 'bottom' | 'center';
  onClose(): void;
  children: ReactNode;
}

/** A modal layer with a scrim. It is open while it is mounted. */
export function Overlay({ label, titleRef, position, onClose, children }: OverlayProps): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  // A layout effect runs before an `autoFocus` input among the children reports its focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  const progress = useEntryProgress();
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const contentStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * ENTRY_DISTANCE[position] }],
  }));

  return (
    <OverlayLayer initialFocusRef={titleRef}>
      <OverlayWindow label={label} onClose={onClose}>
        <ThemeScope theme={theme}>
          <KeyboardAvoidingView
            behavior="padding"
            // The keyboard may cover the bottom safe area, which the children pad.
            keyboardVerticalOffset={-insets.bottom}
            style={{
              flex: 1,
              justifyContent: position === 'bottom' ? 'flex-end' : 'center',
              paddingTop: insets.top + TOP_MARGIN,
            }}
          >
            <Animated.View aria-hidden style={[StyleSheet.absoluteFill, scrimStyle]}>
              <View
                className="flex-1 bg-scrim"
                onStartShouldSetResponder={() => true}
                onResponderRelease={onClose}
              />
            </Animated.View>
            <Animated.View
              onAccessibilityEscape={onClose}
              style={[{ flexShrink: 1 }, contentStyle]}
            >
              {children}
            </Animated.View>
          </KeyboardAvoidingView>
          <ToastOutlet />
        </ThemeScope>
      </OverlayWindow>
    </OverlayLayer>
  );
}
