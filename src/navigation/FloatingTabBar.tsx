import Book02Icon from '@hugeicons/core-free-icons/Book02Icon';
import Bookshelf01Icon from '@hugeicons/core-free-icons/Bookshelf01Icon';
import ChartColumnIcon from '@hugeicons/core-free-icons/ChartColumnIcon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import Settings01Icon from '@hugeicons/core-free-icons/Settings01Icon';
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pressable } from '@/components/controls/Pressable';
import { Icon, type IconData } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TimerBar } from '@/features/sessions/components/TimerBar';
import { SHADOWS } from '@/themes/themes';
import { useTheme } from '@/themes/ThemeScope';
import { useIsNarrowWindow } from '@/themes/useIsNarrowWindow';

import type { TabParamList } from './routes';
import { TabIndicator } from './TabIndicator';

const EDGE_MARGIN = 16;
const NARROW_SIDE_MARGIN = 6;

const TAB_ICONS: Record<keyof TabParamList, IconData> = {
  Library: Book02Icon,
  Shelves: Bookshelf01Icon,
  Search: Search01Icon,
  Stats: ChartColumnIcon,
  Settings: Settings01Icon,
};

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  return (
    <View
      pointerEvents="box-none"
      className="absolute bottom-0 w-full gap-2"
      style={{
        paddingHorizontal: isNarrowWindow ? NARROW_SIDE_MARGIN : EDGE_MARGIN,
        paddingBottom: Math.max(insets.bottom, EDGE_MARGIN),
      }}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.5]}
        style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
      />
      <TimerBar />
      <View
        className="rounded-tabBar border border-divider bg-card p-[5px]"
        style={SHADOWS.floating}
      >
        <View role="tablist" className="flex-row">
          <TabIndicator tabIndex={state.index} tabCount={state.routes.length} />
          {state.routes.map((route, index) => {
            const name = route.name as keyof TabParamList;
            const isSelected = index === state.index;
            const color = isSelected ? 'brandText' : 'textSecondary';
            return (
              <Pressable
                key={route.key}
                role="tab"
                label={t(`tabs.${name}`)}
                aria-selected={isSelected}
                onPress={() => {
                  navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                  if (!isSelected) navigation.navigate(route.name, route.params);
                }}
                className="min-h-[52px] flex-1 items-center justify-center gap-0.5"
              >
                <Icon icon={TAB_ICONS[name]} color={color} />
                <Text
                  variant="tabLabel"
                  font={isSelected ? 'strong' : 'regular'}
                  color={color}
                  align="center"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {t(`tabs.${name}`)}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </View>
    </View>
  );
}
