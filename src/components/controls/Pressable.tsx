import { use, useRef, type ComponentPropsWithRef, type ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type GestureResponderEvent,
  type HostInstance,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { LayerContext } from '@/components/overlays/layer';
import { GENTLE_SPRING } from '@/themes/themes';

const PRESSED_SCALE = 0.97;

export interface PressableProps extends Omit<
  NativePressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

// NativeWind ignores className on an animated component, so the classes go on this inner one.
const AnimatedPressable = Animated.createAnimatedComponent(function StyledPressable(
  props: ComponentPropsWithRef<typeof NativePressable>,
) {
  return <NativePressable {...props} />;
});

/** The base of every control: it has a role and a name, and scales while pressed. */
export function Pressable({
  label,
  role = 'button',
  style,
  onPress,
  ...props
}: PressableProps): ReactNode {
  const layer = use(LayerContext);
  const viewRef = useRef<HostInstance>(null);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress(event: GestureResponderEvent): void {
    // If the press opens an overlay, the screen reader's focus returns here when that closes.
    layer?.setFocusTarget(viewRef);
    onPress?.(event);
  }

  return (
    <AnimatedPressable
      ref={viewRef}
      role={role}
      aria-label={label}
      onPress={handlePress}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, GENTLE_SPRING))}
      onPressOut={() => scale.set(withSpring(1, GENTLE_SPRING))}
      style={[style, scaleStyle]}
      {...props}
    />
  );
}
