import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { LibraryScreen } from '@/features/library/screens/LibraryScreen';
import { SearchScreen } from '@/features/search/screens/SearchScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { ShelvesScreen } from '@/features/shelves/screens/ShelvesScreen';
import { StatsScreen } from '@/features/stats/screens/StatsScreen';

import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Shelves" component={ShelvesScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
