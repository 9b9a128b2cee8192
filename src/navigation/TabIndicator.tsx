import { useState, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { useLocalization } from '@/i18n/LocalizationProvider';
import { GENTLE_SPRING } from '@/themes/themes';
import { useTheme } from '@/themes/ThemeScope';

/** The tint that slides behind the selected tab. */
export function TabIndicator({
  tabIndex,
  tabCount,
}: {
  tabIndex: number;
  tabCount: number;
}): ReactNode {
  const { colors, radii } = useTheme();
  const { isRightToLeft } = useLocalization();
  const [tabWidth, setTabWidth] = useState(0);
  const tabOffset = isRightToLeft ? -tabWidth : tabWidth;

  const animatedIndex = useDerivedValue(() => withSpring(tabIndex, GENTLE_SPRING));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: animatedIndex.get() * tabOffset }],
  }));

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => setTabWidth(nativeEvent.layout.width)}
      style={[
        {
          position: 'absolute',
          height: '100%',
          width: `${100 / tabCount}%`,
          borderRadius: radii.tabBar - 4,
          backgroundColor: colors.brandTint,
        },
        slideStyle,
      ]}
    />
  );
}
