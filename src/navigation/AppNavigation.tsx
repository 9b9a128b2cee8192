import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, type ReactNode } from 'react';

import { StartupFileCleanup } from '@/features/backup/components/StartupFileCleanup';
import { EntitlementSync } from '@/features/paywall/components/EntitlementSync';
import { LayoutDirectionSync } from '@/features/settings/components/LayoutDirectionSync';
import { WatchSync } from '@/features/watch/components/WatchSync';
import { WidgetSync } from '@/features/widgets/components/WidgetSync';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useTheme } from '@/themes/ThemeScope';

import { LINKING } from './linking';
import { RootStack } from './RootStack';

export function AppNavigation(): ReactNode {
  const { colors, isDark } = useTheme();
  const { isRightToLeft } = useLocalization();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={LINKING}
      direction={isRightToLeft ? 'rtl' : 'ltr'}
      onReady={hideSplashScreen}
    >
      <RootStack />
      <EntitlementSync />
      <LayoutDirectionSync />
      <WidgetSync />
      <WatchSync />
      <StartupFileCleanup />
    </NavigationContainer>
  );
}
