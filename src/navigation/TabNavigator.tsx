import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';

import { DashboardScreen } from '@/features/dashboard/screens/DashboardScreen';
import { GuidesScreen } from '@/features/guides/screens/GuidesScreen';
import { InventoryScreen } from '@/features/inventory/screens/InventoryScreen';
import { SquadScreen } from '@/features/squad/screens/SquadScreen';
import type { TabParamList } from '@/types/navigation';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Inventory" component={InventoryScreen} />
      <Tab.Screen name="Squad" component={SquadScreen} />
      <Tab.Screen name="Guides" component={GuidesScreen} />
    </Tab.Navigator>
  );
}
